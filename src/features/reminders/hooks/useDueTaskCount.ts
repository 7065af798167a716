export function useDueTaskCount(): number {
  return 0;
}
