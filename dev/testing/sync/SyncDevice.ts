import { millisecondsInDay } from 'date-fns/constants';
import { v4 as createUuid } from 'uuid';
import { toPortableRecord } from '../../../src/domain/portableRecords';
import type { LibraryRecord } from '../../../src/domain/records';
import type { SyncBackend } from '../../../src/services/SyncBackend';
import { updateDocument } from '../../../src/store/documents/documentThunks';
import type { SyncErrorCode } from '../../../src/store/documents/syncMeta';
import {
  selectAggregate,
  selectStoredAggregates,
  selectVisibleAggregates,
} from '../../../src/store/library/librarySelectors';
import type { RootState } from '../../../src/store/types';
import { selectPendingCount } from '../../../src/sync/pendingRecords';
import { findRecords } from '../../../src/sync/rules/aggregateRecords';
import { startSync } from '../../../src/sync/startSync';
import { syncNow } from '../../../src/sync/syncThunks';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { FakeIdentity } from '../../fakes/FakeIdentity';
import { launchApp, type TestApp } from '../launchApp';
import { MonitoredBackend } from './MonitoredBackend';
import type { SyncEnvironment } from './SyncEnvironment';

const WAIT_TIMEOUT_MS = 40_000;

const launchedDevices = new Set<SyncDevice>();

afterEach(() => launchedDevices.forEach(device => device.stop()));

/** The app without screens, with sync running. It stops after the test. */
export class SyncDevice {
  readonly services: FakeServices;
  readonly backend: MonitoredBackend;
  private app: TestApp | undefined;
  private stopSync = () => {};

  constructor(
    environment: SyncEnvironment,
    identity = new FakeIdentity(createUuid()),
    backend: SyncBackend = environment.createBackend(),
  ) {
    this.backend = new MonitoredBackend(backend);
    this.services = { ...createFakeServices(), identity, syncBackend: this.backend };
    this.services.clock.setNow(environment.getNow());
  }

  get store() {
    if (!this.app) {
      throw new Error('The device has not been launched');
    }
    return this.app.store;
  }

  get meta() {
    return this.store.getState().documents.syncMeta;
  }

  get uid(): string {
    if (this.meta.uid === null) {
      throw new Error('The device has no account: syncMeta.uid is null');
    }
    return this.meta.uid;
  }

  /** Stops a running app first, so only stored data carries over. */
  async launch(): Promise<this> {
    this.stop();
    this.app = await launchApp(this.services);
    this.stopSync = this.store.dispatch(startSync());
    launchedDevices.add(this);
    return this;
  }

  stop(): void {
    this.stopSync();
    this.app?.stop();
    launchedDevices.delete(this);
  }

  setOnline(isOnline: boolean): void {
    this.services.connectivity.setOnline(isOnline);
  }

  advanceClock(durationMs: number): void {
    this.services.clock.setNow(this.services.clock.getNow() + durationMs);
  }

  /** The emulators' clock cannot be advanced, so this moves the last download into the past. */
  async backdateLastDownload(dayCount: number): Promise<void> {
    const caughtUpAt = (this.meta.caughtUpAt ?? 0) - dayCount * millisecondsInDay;
    await this.store.dispatch(updateDocument('syncMeta', { caughtUpAt }));
  }

  waitUntil(predicate: (state: RootState) => unknown): Promise<void> {
    const { store } = this;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const details = JSON.stringify({ ...store.getState().syncStatus, ...this.meta });
        reject(new Error(`Timed out waiting for ${String(predicate)} with ${details}`));
      }, WAIT_TIMEOUT_MS);
      const unsubscribe = store.subscribe(checkState);

      function checkState(): void {
        if (predicate(store.getState())) {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        }
      }
      checkState();
    });
  }

  waitForSync(): Promise<void> {
    return this.waitUntil(
      state => state.syncStatus.phase === 'idle' && selectPendingCount(state) === 0,
    );
  }

  /** Downloads everything that the server has now, and uploads every pending change. */
  syncNow(): Promise<void> {
    this.store.dispatch(syncNow());
    return this.waitForSync();
  }

  waitForError(code: SyncErrorCode): Promise<void> {
    return this.waitUntil(state => state.documents.syncMeta.lastError === code);
  }

  waitForCutting(cuttingId: string): Promise<void> {
    return this.waitUntil(state => selectAggregate(state, cuttingId));
  }

  getPlantNames(): string[] {
    return selectVisibleAggregates(this.store.getState())
      .map(({ cutting }) => cutting.parentPlant)
      .sort();
  }

  /** Tombstones included, sorted by id. */
  getRecords(): LibraryRecord[] {
    return selectStoredAggregates(this.store.getState())
      .flatMap(aggregate => findRecords(aggregate, () => true))
      .map(({ record }) => record)
      .sort((first, second) => first.id.localeCompare(second.id));
  }

  getPortableRecords() {
    return this.getRecords().map(toPortableRecord);
  }
}

/** Launches a device and waits for its first sync. Pass `peer` to share that device's login. */
export async function launchDevice(
  environment: SyncEnvironment,
  peer?: SyncDevice,
): Promise<SyncDevice> {
  const identity = peer && new FakeIdentity(peer.services.identity.loginName);
  const device = await new SyncDevice(environment, identity).launch();
  await device.waitForSync();
  return device;
}
