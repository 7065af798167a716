import { SyncError } from './SyncError';
import type { SyncSession } from './SyncRun';

export async function refreshServerTime(session: SyncSession): Promise<void> {
  const serverTime = await session.connection.fetchServerTime();
  if (serverTime === null) {
    throw new SyncError('account_deleted');
  }
  session.serverTime = serverTime;
}
