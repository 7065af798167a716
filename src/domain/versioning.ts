import type { BaseRecord } from './records';

/** The inputs that keep domain actions pure. */
export interface ActionContext {
  now: number;
  deviceId: string;
  createId: () => string;
}

export type RecordVersion = Pick<BaseRecord, 'updatedAt' | 'updatedByDeviceId'>;

export function createBaseRecord(context: ActionContext): BaseRecord {
  return {
    id: context.createId(),
    updatedAt: context.now,
    updatedByDeviceId: context.deviceId,
    deletedAt: null,
    isDirty: true,
    acknowledgedAt: null,
    restoredAt: null,
  };
}

export function toTombstone<Item extends BaseRecord>(record: Item, context: ActionContext): Item {
  return { ...record, deletedAt: context.now };
}

/** Marks `record` as a local write that outranks `previous`, even when the clock moved backward. */
export function stampRecord<Item extends BaseRecord>(
  record: Item,
  previous: RecordVersion | undefined,
  context: ActionContext,
): Item {
  return {
    ...record,
    updatedAt: previous ? Math.max(context.now, previous.updatedAt + 1) : context.now,
    updatedByDeviceId: context.deviceId,
    isDirty: true,
  };
}

/** Last writer wins: compares (`updatedAt`, `updatedByDeviceId`), as the Firestore rules do. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.updatedByDeviceId > current.updatedByDeviceId
    : candidate.updatedAt > current.updatedAt;
}
