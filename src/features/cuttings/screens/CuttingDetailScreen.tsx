export function CuttingDetailScreen() {
  return null;
}
