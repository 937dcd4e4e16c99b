import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';

/** Account data is wiped on sign-out; device data stays. */
export type Scope = 'device' | 'account';

/** Stored beside every value, so that a later release can tell which shape it is reading. */
const VERSION = 1;

const areas = { device: createMMKV({ id: 'device' }), account: createMMKV({ id: 'account' }) };

export interface Slot<Value> {
  /** Undefined when nothing is stored, or nothing that fits the schema. */
  get(): Value | undefined;
  set(value: Value): void;
  remove(): void;
}

export function slot<Value>(scope: Scope, key: string, schema: z.ZodType<Value>): Slot<Value> {
  const area = areas[scope];
  const stored = z.object({ version: z.literal(VERSION), value: schema });
  return {
    get() {
      try {
        return stored.parse(JSON.parse(area.getString(key) ?? '')).value;
      } catch {
        return undefined;
      }
    },
    set: (value) => area.set(key, JSON.stringify({ version: VERSION, value })),
    remove: () => void area.remove(key),
  };
}

export function storedKeys(scope: Scope): string[] {
  return areas[scope].getAllKeys();
}

export function clearScope(scope: Scope): void {
  areas[scope].clearAll();
}
