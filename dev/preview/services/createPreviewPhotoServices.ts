export async function createPreviewPhotoServices() {
  return {};
}
