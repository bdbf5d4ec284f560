import { splitIntoChunks, type Instant } from '@tallybay/domain';

import type { Cursor } from '@/services/firestore.service';
import { readStoredValues } from '@/services/storage.service';

import { removeKeys, saveCache } from '../storage.store';

interface StoredChunk {
  index: number;
  /** Field values without field names, which halves the stored size. */
  rows: unknown[][];
  /** Every change up to this cursor is in this chunk or an earlier one. */
  cursor: Cursor | null;
  savedAt: Instant;
}

interface LogContents<Item> {
  /** Oldest first. A later item replaces an earlier one with the same id. */
  items: Item[];
  cursor: Cursor | null;
  savedAt: Instant | null;
}

export interface ReplicaLog<Item> {
  load(): Promise<LogContents<Item>>;
  append(changedItems: Item[], cursor: Cursor | null, allItems: ReadonlyMap<string, Item>): void;
}

const MAX_EXTRA_CHUNK_COUNT = 200;

/** An append-only log in storage. Storing a change costs the size of the change. */
export function createReplicaLog<Item>(
  keyPrefix: string,
  fields: readonly (keyof Item)[],
  chunkSize: number,
): ReplicaLog<Item> {
  let chunkCount = 0;
  let rowCount = 0;

  function clearLog(): void {
    void removeKeys(keyPrefix);
    chunkCount = 0;
    rowCount = 0;
  }

  function writeChunks(items: Item[], cursor: Cursor | null): void {
    const itemChunks = items.length > 0 ? splitIntoChunks(items, chunkSize) : [[]];
    for (const itemChunk of itemChunks) {
      const chunk: StoredChunk = {
        index: chunkCount++,
        rows: itemChunk.map((item) => fields.map((field) => item[field])),
        cursor: itemChunk === itemChunks.at(-1) ? cursor : null,
        savedAt: Date.now(),
      };
      void saveCache(`${keyPrefix}${chunk.index}`, chunk);
    }
    rowCount += items.length;
  }

  function decodeRow(row: unknown[]): Item {
    const item = {} as Record<keyof Item, unknown>;
    fields.forEach((field, index) => (item[field] = row[index]));
    return item as Item;
  }

  return {
    async load() {
      const chunks = (await readStoredValues<StoredChunk>(keyPrefix)).sort(
        (left, right) => left.index - right.index,
      );
      if (chunks.some((chunk, index) => chunk.index !== index)) {
        // An interrupted removal left a gap, so the cursors cannot be trusted.
        clearLog();
        return { items: [], cursor: null, savedAt: null };
      }
      const items = chunks.flatMap(({ rows }) => rows.map(decodeRow));
      chunkCount = chunks.length;
      rowCount = items.length;
      return {
        items,
        cursor: chunks.findLast(({ cursor }) => cursor)?.cursor ?? null,
        savedAt: chunks.at(-1)?.savedAt ?? null,
      };
    },
    append(changedItems, cursor, allItems) {
      const supersededRowCount = rowCount + changedItems.length - allItems.size;
      const shouldCompact =
        supersededRowCount > Math.max(chunkSize, allItems.size / 4) ||
        chunkCount > allItems.size / chunkSize + MAX_EXTRA_CHUNK_COUNT;
      if (shouldCompact) clearLog();
      writeChunks(shouldCompact ? [...allItems.values()] : changedItems, cursor);
    },
  };
}
