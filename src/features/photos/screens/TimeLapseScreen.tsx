export function TimeLapseScreen() {
  return null;
}
