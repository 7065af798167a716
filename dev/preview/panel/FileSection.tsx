export function FileSection() {
  return null;
}
