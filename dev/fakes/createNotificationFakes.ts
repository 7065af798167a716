export function createNotificationFakes() {
  return {};
}
