export function SyncDecisionSheet() {
  return null;
}
