import { Divider as PaperDivider } from 'react-native-paper';

/** Separates the rows of a `Card`; inset to the rows' padding. */
export function Divider() {
  return <PaperDivider bold horizontalInset />;
}
