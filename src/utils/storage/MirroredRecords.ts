import { Mutex } from 'async-mutex';
import { strFromU8, strToU8 } from 'fflate';
import {
  parseRecord,
  type ParsedRecord,
  type RecordFormat,
  type RecordProblem,
} from '../formats/RecordFormat';
import type { Files } from '../ports/Files';
import type { Records } from '../ports/Records';

export interface UnreadableRecord {
  readonly id: string;
  readonly problem: RecordProblem;
}

export interface LoadResult<Value> {
  readonly values: Value[];
  /** Their files are never modified or deleted. */
  readonly unreadable: UnreadableRecord[];
  /** IDs of directories without a record. */
  readonly orphanIds: string[];
}

/**
 * Stores each record twice: in the key-value store, which is a fast index that can be wiped, and as
 * `<name>/<id>/record.json`, from which the index is rebuilt.
 */
export interface MirroredRecords<Value> {
  /** Also completes interrupted removals. */
  load(): Promise<LoadResult<Value>>;
  /** Write the directory's other files first. */
  save(value: Value): Promise<void>;
  /** Runs `create` under a tombstone, so the next `load` removes directory `id` unless `create` completed. */
  createAtomically(id: string, create: () => Promise<Value>): Promise<Value>;
  /** Removes the record and its directory. The removal is committed once its tombstone is written. */
  remove(id: string): Promise<void>;
}

interface Options<Value> {
  readonly files: Files;
  readonly records: Records;
  readonly name: string;
  readonly format: RecordFormat<Value>;
  /** Called during each removal. Must be idempotent, because `load` replays interrupted removals. */
  readonly onRemove?: (id: string) => Promise<void>;
}

export function createMirroredRecords<Value extends { id: string }>(
  options: Options<Value>,
): MirroredRecords<Value> {
  const { files, records, name, format, onRemove } = options;
  const tombstoneDirectory = `${name}-removed`;
  const getKey = (id: string): string => `${name}/${id}`;
  const getRecordPath = (id: string): string => `${getKey(id)}/record.json`;
  const getTemporaryPath = (id: string): string => `${getKey(id)}/record.new`;
  const getTombstonePath = (id: string): string => `${tombstoneDirectory}/${id}`;
  const writeMutex = new Mutex();
  /** Ignores errors of steps that the next `load` retries, so the app still starts on a full disk. */
  const deferToNextLoad = (): void => {};

  async function completeRemoval(id: string): Promise<void> {
    // Delete the files first: on a full disk the later steps need the space.
    await files.remove(getKey(id));
    await onRemove?.(id);
    await records.remove(getKey(id));
    await files.remove(getTombstonePath(id));
  }

  async function readRecordFile(path: string): Promise<ParsedRecord<Value> | null> {
    if ((await files.size(path)) === null) return null;
    return files.read(path).then(
      (bytes) => parseRecord(format, strFromU8(bytes)),
      () => ({ problem: 'damaged' }),
    );
  }

  async function restoreIndexEntry(id: string): Promise<ParsedRecord<Value> | null> {
    const record = await readRecordFile(getRecordPath(id));
    // A temporary file without `record.json` is either truncated or left by an interrupted rename.
    const recovered = record ?? (await readRecordFile(getTemporaryPath(id)));
    if (!recovered || 'problem' in recovered) return record;
    await records.set(getKey(id), JSON.stringify(recovered.value)).catch(deferToNextLoad);
    return recovered;
  }

  return {
    async load() {
      const removedIds = new Set(await files.list(tombstoneDirectory));
      for (const id of removedIds) await completeRemoval(id).catch(deferToNextLoad);
      const index = await records.getAll(`${name}/`).catch(() => new Map<string, string>());
      const directories = new Set(await files.list(name));
      const ids = new Set([...directories, ...[...index.keys()].map((key) => key.slice(name.length + 1))]);

      const result: LoadResult<Value> = { values: [], unreadable: [], orphanIds: [] };
      for (const id of ids) {
        if (removedIds.has(id)) continue;
        const text = index.get(getKey(id));
        let parsed = text === undefined ? null : parseRecord(format, text);
        if (!directories.has(id)) parsed = { problem: 'damaged' };
        else if (!parsed || ('problem' in parsed && parsed.problem === 'damaged')) {
          parsed = (await restoreIndexEntry(id)) ?? parsed;
        }
        if (!parsed) result.orphanIds.push(id);
        else if ('value' in parsed) result.values.push(parsed.value);
        else result.unreadable.push({ id, problem: parsed.problem });
      }
      return result;
    },

    save: (value) =>
      writeMutex.runExclusive(async () => {
        const text = JSON.stringify(format.schema.parse(value));
        await files.write(getTemporaryPath(value.id), strToU8(text));
        await files.move(getTemporaryPath(value.id), getRecordPath(value.id));
        await records.set(getKey(value.id), text);
      }),

    async createAtomically(id, create) {
      await files.write(getTombstonePath(id), new Uint8Array());
      const value = await create();
      await files.remove(getTombstonePath(id));
      return value;
    },

    remove: (id) =>
      writeMutex.runExclusive(async () => {
        await files.write(getTombstonePath(id), new Uint8Array());
        await completeRemoval(id).catch(deferToNextLoad);
      }),
  };
}
