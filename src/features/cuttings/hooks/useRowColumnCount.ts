import { useLayout } from '../../../shared/hooks/useLayout';

/** Columns of a list of rows in a wide `Screen`. A row is as wide as two cards. */
export function useRowColumnCount(): number {
  return Math.max(1, Math.floor(useLayout().columnCount / 2));
}
