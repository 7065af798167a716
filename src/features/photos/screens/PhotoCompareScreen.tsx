export function PhotoCompareScreen() {
  return null;
}
