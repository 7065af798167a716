export async function createPreviewFileServices() {
  return {};
}
