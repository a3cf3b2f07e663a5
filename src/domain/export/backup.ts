import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {memoize} from 'lodash-es';
import {z} from 'zod';

import {zRecordSet, zTimestamp} from '../../types/api/zod.gen';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordSet,
  type StoredRecord,
} from '../../types/records';
import {BYTES_PER_MEGABYTE} from '../import/errors';
import {
  forEachInBatches,
  ignoreProgress,
  type ProgressListener,
} from '../import/progress';
import {buildRecordSet, mapCollections} from '../records';

const BACKUP_FORMAT = 'tallyjar-backup';
const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;

export interface Backup {
  /** Milliseconds since the Unix epoch. */
  exportedAt: number;
  records: RecordSet;
}

export type BackupErrorCode =
  'notBackup' | 'newerVersion' | 'damaged' | 'tooLarge';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    path = '',
  ) {
    super(`Backup refused: code=${code}, path=${path}`);
    this.name = 'BackupError';
  }
}

/** `records` includes the deleted ones. `exportedAt` is in milliseconds since the Unix epoch. */
export function serializeBackup(
  records: RecordSet,
  exportedAt: number,
): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    records: buildRecordSet(name => records[name]),
  });
}

const getRecordSchema = memoize((name: CollectionName) =>
  z.compile(zRecordSet.shape[name].element),
);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(
      text.slice(0, 100).includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup',
    );
  }
}

/** Validates every record, and rejects with a BackupError if any is invalid. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress: ProgressListener = ignoreProgress,
): Promise<Backup> {
  const json = parseJson(utf8toStringLoose(bytes).trimStart());
  const envelope = z
    .object({
      format: z.literal(BACKUP_FORMAT),
      formatVersion: z.int().positive(),
    })
    .safeParse(json).data;
  if (!envelope) {
    throw new BackupError('notBackup');
  }
  if (envelope.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion', 'formatVersion');
  }
  const content = z
    .object({
      exportedAt: zTimestamp,
      records: z.object(mapCollections(() => z.array(z.unknown()))),
    })
    .safeParse(json).data;
  if (!content) {
    throw new BackupError('damaged', 'records');
  }

  const records = mapCollections((): StoredRecord[] => []);
  for (const name of COLLECTION_NAMES) {
    const schema = getRecordSchema(name);
    const ids = new Set<string>();
    const onCollectionProgress =
      name === 'entries' ? onProgress : () => onProgress(0);
    await forEachInBatches(
      content.records[name],
      onCollectionProgress,
      (value, index) => {
        const record = schema.safeParse(value).data;
        if (!record || ids.has(record.id)) {
          throw new BackupError('damaged', `records.${name}[${index}]`);
        }
        ids.add(record.id);
        records[name].push(record);
      },
    );
  }
  return {
    exportedAt: content.exportedAt,
    records: buildRecordSet(name => records[name]),
  };
}
