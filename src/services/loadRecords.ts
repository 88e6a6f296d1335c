import type { KeyValueStorage } from './storage';

/** Parses the JSON value of every key that starts with `keyPrefix`. */
export async function loadRecords<Value>(storage: KeyValueStorage, keyPrefix: string): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  const values = Object.values(await storage.getMany(keys));
  return values.flatMap(value => (value ? [JSON.parse(value) as Value] : []));
}
