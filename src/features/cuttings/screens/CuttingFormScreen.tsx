export function CuttingFormScreen() {
  return null;
}
