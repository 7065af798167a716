import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetContext, type SheetContent, type SheetHost } from './SheetContext';
import { SheetFrame } from './SheetFrame';

interface SheetEntry {
  /** Unique per opening, so that a reopened sheet starts with fresh state. */
  key: number;
  /** The id of the owning `Sheet`; null during the closing animation. */
  ownerId: string | null;
  content: SheetContent;
}

interface SheetProviderProps {
  /** Drawn above everything, inside the topmost sheet: a screen reader reaches nothing outside it. */
  overlay?: ReactNode;
  children: ReactNode;
}

/**
 * Renders every open `Sheet` above `children`. Mount it once, inside the providers whose context
 * sheet content needs. Screens must not use native modal presentation, which would cover it.
 */
export function SheetProvider({ overlay, children }: SheetProviderProps) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextKey = useRef(0);

  const host = useMemo<SheetHost>(
    () => ({
      showSheet(ownerId, content) {
        const key = nextKey.current++;
        setEntries(current =>
          current.some(entry => entry.ownerId === ownerId)
            ? current.map(entry => (entry.ownerId === ownerId ? { ...entry, content } : entry))
            : [...current, { key, ownerId, content }],
        );
      },
      hideSheet(ownerId) {
        setEntries(current =>
          current.map(entry => (entry.ownerId === ownerId ? { ...entry, ownerId: null } : entry)),
        );
      },
    }),
    [],
  );
  const removeEntry = useCallback(
    (key: number) => setEntries(current => current.filter(entry => entry.key !== key)),
    [],
  );
  const topEntry = entries.filter(entry => entry.ownerId !== null).pop();

  return (
    <SheetContext value={host}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {entries.map(entry => (
        <SheetFrame
          key={entry.key}
          entryKey={entry.key}
          content={entry.content}
          isTopmost={entry === topEntry}
          isClosing={entry.ownerId === null}
          overlay={entry === topEntry && overlay}
          onExited={removeEntry}
        />
      ))}
      {topEntry === undefined && overlay}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
