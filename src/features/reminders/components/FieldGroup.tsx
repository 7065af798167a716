import type { ReactNode } from 'react';
import { createStyles } from '../../../shared/theme/createStyles';
import { Card } from '../../../shared/ui/Card';

/** A card of rows that stands out from a sheet's surface. */
export function FieldGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.group}>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { backgroundColor: colors.surfaceRaised },
}));
