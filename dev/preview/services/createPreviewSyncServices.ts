export async function createPreviewSyncServices() {
  return {};
}
