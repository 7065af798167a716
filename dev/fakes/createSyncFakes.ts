export function createSyncFakes() {
  return {};
}
