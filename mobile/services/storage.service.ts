import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readStoredValues<Value>(keyPrefix: string): Promise<Value[]> {
  const pairs = await AsyncStorage.multiGet(await listKeys(keyPrefix));
  return pairs.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
}

/** `null` removes the key. */
export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function removeStoredValues(keyPrefix: string): Promise<void> {
  const keys = await listKeys(keyPrefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
