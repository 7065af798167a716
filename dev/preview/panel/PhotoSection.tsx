export function PhotoSection() {
  return null;
}
