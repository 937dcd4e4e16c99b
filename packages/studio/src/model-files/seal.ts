import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { glob, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { ifMissing, writeWhole } from '../system/index.ts';

const ENDING = '.seal';

/** What a file was when it was known to be whole. Its size and time spare reading it again at each use. */
const sealSchema = z.object({ sha256: z.string(), bytes: z.number(), modifiedMs: z.number() });
type Seal = z.infer<typeof sealSchema>;

/** Seals that could not be written, since their folder is read-only. */
const unwritten = new Map<string, Seal>();

export async function checksumOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Records a file as whole. `from` is its draft, if it has yet to get its name. */
export async function seal(path: string, sha256: string, from = path): Promise<void> {
  const { size, mtimeMs } = await stat(from);
  const made = { sha256, bytes: size, modifiedMs: mtimeMs };
  await writeWhole(path + ENDING, JSON.stringify(made)).then(
    () => unwritten.delete(path),
    () => unwritten.set(path, made),
  );
}

async function sealOf(path: string): Promise<Seal | undefined> {
  try {
    return unwritten.get(path) ?? sealSchema.parse(JSON.parse(await readFile(path + ENDING, 'utf8')));
  } catch {
    return undefined;
  }
}

/** Compares a file with its known checksum, or else with its seal. With neither, it is `unchecked`. */
export async function stateOf(path: string, known?: string): Promise<'whole' | 'damaged' | 'missing' | 'unchecked'> {
  const [file, sealed] = await Promise.all([stat(path).catch(ifMissing), sealOf(path)]);
  if (!file) return 'missing';
  if (file.size === 0) return 'damaged';
  const expected = known ?? sealed?.sha256;
  if (!expected) return 'unchecked';
  if (sealed?.sha256 === expected && sealed.bytes === file.size && sealed.modifiedMs === file.mtimeMs) return 'whole';
  if ((await checksumOf(path)) !== expected) return 'damaged';
  await seal(path, expected);
  return 'whole';
}

/**
 * Reads every sealed file through, which also finds damage that left its size and time alone. A damaged one loses its
 * seal's time, so that its next use replaces it. Gives their paths.
 */
export async function findDamagedModels(modelsDir: string): Promise<string[]> {
  const damaged: string[] = [];
  for await (const name of glob(`**/*${ENDING}`, { cwd: modelsDir })) {
    const path = join(modelsDir, name.slice(0, -ENDING.length));
    const sealed = await sealOf(path);
    const found = await checksumOf(path).catch(ifMissing);
    if (!sealed || !found || found === sealed.sha256) continue;
    await writeWhole(path + ENDING, JSON.stringify({ ...sealed, modifiedMs: 0 })).catch(() => {
      throw new Error(`${path} is damaged, and its folder cannot be written to.`);
    });
    damaged.push(path);
  }
  return damaged;
}
