import { z } from 'zod';
import { openArea } from './area';

/** Account data is wiped on sign-out; device data stays. */
export type Scope = 'device' | 'account';

/**
 * A stored value's history: the first step turns what version 1 stored into version 2, and so on. Add a step whenever a
 * schema stops accepting what was stored, and never remove one.
 */
// biome-ignore lint/suspicious/noExplicitAny: each step names the old shape that it takes
export type Upgrades = ((older: any) => unknown)[];

const storedSchema = z.object({ version: z.int().positive(), value: z.unknown() });

export const areas = { device: openArea('device'), account: openArea('account') };

export interface StoredValue<Value> {
  /** Undefined when nothing is stored, or nothing that fits the schema. */
  get(): Value | undefined;
  set(value: Value): void;
  remove(): void;
}

export function storedValue<Value>(
  scope: Scope,
  key: string,
  schema: z.ZodType<Value>,
  upgrades: Upgrades = [],
): StoredValue<Value> {
  const area = areas[scope];
  return {
    get() {
      try {
        const { version, value } = storedSchema.parse(JSON.parse(area.getString(key) ?? ''));
        return schema.parse(upgrades.slice(version - 1).reduce((older, upgrade) => upgrade(older), value));
      } catch {
        return undefined;
      }
    },
    set: (value) => area.set(key, JSON.stringify({ version: upgrades.length + 1, value })),
    remove: () => void area.remove(key),
  };
}

export function storedKeys(scope: Scope): string[] {
  return areas[scope].getAllKeys();
}
