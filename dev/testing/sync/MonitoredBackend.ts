import type { RemoteAccount, SyncBackend } from '../../../src/services/SyncBackend';

/** Counts the records that a device transfers through `backend`, and can interfere with them. */
export class MonitoredBackend implements SyncBackend {
  connectionCount = 0;
  uploadCount = 0;
  downloadCount = 0;
  purchaseReportCount = 0;
  /** Runs after the server has answered an upload, and before the engine receives the answer. */
  afterUpload: () => Promise<void> | void = () => {};
  /** Makes every listener's snapshot look as if it came from the SDK's cache. */
  areListenersStale = false;

  constructor(private readonly backend: SyncBackend) {}

  resetCounts(): void {
    this.uploadCount = 0;
    this.downloadCount = 0;
  }

  async connect() {
    this.connectionCount += 1;
    const connection = await this.backend.connect();
    const getAccount = connection.getAccount.bind(connection);
    const verifyPurchase = connection.verifyPurchase.bind(connection);
    connection.getAccount = uid => this.monitorAccount(getAccount(uid));
    connection.verifyPurchase = purchase => {
      this.purchaseReportCount += 1;
      return verifyPurchase(purchase);
    };
    return connection;
  }

  private monitorAccount(account: RemoteAccount): RemoteAccount {
    const uploadRecord = account.uploadRecord.bind(account);
    const fetchRecordPages = account.fetchRecordPages.bind(account);
    const subscribeToRecords = account.subscribeToRecords.bind(account);

    account.uploadRecord = async (collection, record) => {
      this.uploadCount += 1;
      const result = await uploadRecord(collection, record);
      await this.afterUpload();
      return result;
    };
    account.fetchRecordPages = (collection, since, handlePage) =>
      fetchRecordPages(collection, since, records => {
        this.downloadCount += records.length;
        return handlePage(records);
      });
    account.subscribeToRecords = (collection, since, observer) =>
      subscribeToRecords(collection, since, {
        next: snapshot => {
          this.downloadCount += snapshot.records.length;
          observer.next({ ...snapshot, isCurrent: snapshot.isCurrent && !this.areListenersStale });
        },
        error: error => observer.error(error),
      });
    return account;
  }
}
