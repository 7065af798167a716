export async function createPreviewNotificationServices() {
  return {};
}
