import { clear, createStore, type UseStore } from 'idb-keyval';
import { parameters } from '../parameters';

const keyPrefix = `snipling:${parameters.device}`;
const appDatabases: UseStore[] = [];

/** Opens an idb-keyval store of this device that survives a reload but not a reinstall. */
export function openAppDatabase(name: string): UseStore {
  const database = createStore(`${keyPrefix}:${name}`, 'values');
  appDatabases.push(database);
  return database;
}

export async function clearAppDatabases(): Promise<void> {
  await Promise.all(appDatabases.map(database => clear(database)));
}

/** Reads state of the phone itself, such as its clock, which also survives a reinstall. */
export function readSystemSetting<Value>(name: string, defaultValue: Value): Value {
  const json = localStorage.getItem(`${keyPrefix}:${name}`);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}

export function writeSystemSetting(name: string, value: unknown): void {
  localStorage.setItem(`${keyPrefix}:${name}`, JSON.stringify(value));
}
