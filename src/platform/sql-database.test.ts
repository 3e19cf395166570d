import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDatabase } from '@/src/models/database';
import { migrateDatabase } from '@/src/models/migrations';
import { installSqliteModule } from '@/test/support/native/sqlite-module';

import { openDatabase } from './sql-database';

let directory;
let nativeModule;
let connection;

beforeEach(() => {
  directory = fs.mkdtempSync(join(tmpdir(), 'quipbox-sqlite-'));
  nativeModule = installSqliteModule(directory);
});

afterEach(async () => {
  jest.useRealTimers();
  await connection?.close();
  fs.rmSync(directory, { recursive: true });
});

async function openNotes() {
  connection = await openDatabase();
  const database = await createDatabase(connection);
  await database.queryRows('CREATE TABLE notes (body TEXT NOT NULL)');
  return database;
}

describe('opening', () => {
  it('uses the location that device backups include', async () => {
    connection = await openDatabase();

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject({ dblocation: 'libs' });
  });

  it('rejects with databaseUnreadable when the file is not a database', async () => {
    fs.writeFileSync(join(directory, 'quipbox.sqlite'), 'not a database'.repeat(100));

    await expect(openDatabase()).rejects.toMatchObject({ code: 'databaseUnreadable' });
  });

  it('rejects with databaseUnreadable when the native module never calls back', async () => {
    jest.useFakeTimers();
    nativeModule.open.mockImplementationOnce(() => {});

    const opening = openDatabase();
    jest.runAllTimers();

    await expect(opening).rejects.toMatchObject({ code: 'databaseUnreadable' });
  });

  it('succeeds on a retry after a failure', async () => {
    nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) => onError('Failed'));
    await expect(openDatabase()).rejects.toThrow();

    connection = await openDatabase();

    expect(await connection.executeSql('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });
});

describe('parameters', () => {
  it.each([
    ['SELECT ? AS a, ? AS b', ['', null], { a: '', b: null }],
    ['SELECT ?2 AS a, ?1 AS b, ?2 AS c', [null, ''], { a: '', b: null, c: '' }],
    ["SELECT 'why?' AS a, ? AS b, ? AS c", [null, ''], { a: 'why?', b: null, c: '' }],
    ["SELECT /* it's ? */ ? AS a, -- ?\n ? AS b", [null, ''], { a: null, b: '' }],
  ])('keeps an empty string apart from null in %j', async (sql, parameters, expectedRow) => {
    connection = await openDatabase();

    expect(await connection.executeSql(sql, parameters)).toEqual([expectedRow]);
  });

  it('keeps the text that follows a NUL', async () => {
    connection = await openDatabase();

    expect(await connection.executeSql('SELECT ? AS text', ['猫\0cat'])).toEqual([
      { text: '猫cat' },
    ]);
  });
});

describe('errors', () => {
  it('rejects with diskFull when the database cannot grow', async () => {
    const database = await openNotes();
    await database.queryRows('PRAGMA max_page_count = 2');

    const insertion = database.runTransaction(transaction =>
      transaction.queryRows('INSERT INTO notes VALUES (?)', ['a'.repeat(100_000)]),
    );

    await expect(insertion).rejects.toMatchObject({ code: 'diskFull' });
  });

  it('rejects with databaseUnreadable when a page is corrupt', async () => {
    await (await openNotes()).close();
    const path = join(directory, 'quipbox.sqlite');
    fs.writeFileSync(path, fs.readFileSync(path).fill(0xff, 4096));
    connection = await openDatabase();

    await expect(connection.executeSql('SELECT * FROM notes')).rejects.toMatchObject({
      code: 'databaseUnreadable',
    });
  });

  it("converts the library's plain error object to an Error", async () => {
    connection = await openDatabase();

    await expect(connection.executeSql('SELECT * FROM absent')).rejects.toThrow(
      'no such table: absent',
    );
  });

  it('rejects a statement on a closed connection instead of queueing it', async () => {
    connection = await openDatabase();
    await connection.close();

    await expect(connection.executeSql('SELECT 1')).rejects.toThrow('is closed');
  });
});

describe('the transaction wrapper', () => {
  it('rolls back statements from before an await', async () => {
    const database = await openNotes();

    const writing = database.runTransaction(async transaction => {
      await transaction.queryRows("INSERT INTO notes VALUES ('first')");
      await transaction.queryRows('INSERT INTO notes VALUES (NULL)');
    });

    await expect(writing).rejects.toThrow('NOT NULL constraint failed');
    expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
  });

  it('turns foreign keys on', async () => {
    const database = await openNotes();

    expect(await database.queryRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  it('applies the migrations', async () => {
    const database = await openNotes();

    await migrateDatabase(database);

    expect(await database.queryRows('SELECT liveCount FROM libraryTotals')).toEqual([
      { liveCount: 0 },
    ]);
  });
});
