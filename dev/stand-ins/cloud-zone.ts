import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { AppError } from '@/src/libs/app-error';
import type { PulledPage, RecordWrite, RemoteRecord, WriteResult } from '@/src/types/platform';

/** The records and files of one account. A deleted and recreated zone has a new id. */
export interface CloudZone {
  id: string;
  readPage(cursor: string | null, pageSize: number): PulledPage;
  writeRecord(write: RecordWrite): WriteResult;
  getFilePath(contentHash: string): string;
  close(): void;
}

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = OFF;
  CREATE TABLE IF NOT EXISTS Record (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    contentHash TEXT NOT NULL UNIQUE,
    json TEXT NOT NULL,
    version TEXT NOT NULL
  );`;

export function readZoneId(directory: string): string | null {
  const idPath = join(directory, 'zone-id');
  return fs.existsSync(idPath) ? fs.readFileSync(idPath, 'utf8') : null;
}

export function createZone(directory: string): void {
  fs.mkdirSync(join(directory, 'files'), { recursive: true });
  fs.writeFileSync(join(directory, 'zone-id'), randomUUID());
}

export function openZone(directory: string, id: string): CloudZone {
  const database = new Database(join(directory, 'records.sqlite')).exec(SCHEMA);
  const selectPage = database.prepare<[number, number], RemoteRecord & { sequence: number }>(
    'SELECT * FROM Record WHERE sequence > ? ORDER BY sequence LIMIT ?',
  );
  const selectVersion = database
    .prepare('SELECT version FROM Record WHERE contentHash = ?')
    .pluck();
  const replaceRecord = database.prepare(
    'REPLACE INTO Record (contentHash, json, version) VALUES (?, ?, ?)',
  );

  function getFilePath(contentHash: string): string {
    return join(directory, 'files', encodeURIComponent(contentHash));
  }

  function parseCursor(cursor: string): number {
    const [zoneId, sequence] = Buffer.from(cursor, 'base64').toString().split(':');
    if (zoneId !== id) throw new AppError('cloudCursorExpired', 'The cursor is from another zone');
    return Number(sequence);
  }

  return {
    id,
    getFilePath,
    close: () => database.close(),

    readPage(cursor, pageSize) {
      const startSequence = cursor === null ? 0 : parseCursor(cursor);
      const rows = selectPage.all(startSequence, pageSize + 1);
      const pageRows = rows.slice(0, pageSize);
      const endSequence = pageRows.at(-1)?.sequence ?? startSequence;
      return {
        records: pageRows.map(({ contentHash, json, version }) => ({ contentHash, json, version })),
        cursor: Buffer.from(`${id}:${endSequence}`).toString('base64'),
        hasMore: rows.length > pageSize,
      };
    },

    writeRecord({ contentHash, json, expectedVersion, file }) {
      if ((selectVersion.get(contentHash) ?? null) !== expectedVersion) {
        return { contentHash, outcome: 'conflict' };
      }
      if (file.action === 'upload') fs.copyFileSync(file.path, getFilePath(contentHash));
      const version = randomUUID();
      replaceRecord.run(contentHash, json, version);
      if (file.action === 'delete') fs.rmSync(getFilePath(contentHash), { force: true });
      return { contentHash, outcome: 'saved', version };
    },
  };
}
