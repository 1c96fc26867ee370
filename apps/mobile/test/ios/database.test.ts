import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createDatabaseOpener } from '../../src/device/ios/database';
import { createContainer } from './fakes/container';
import { fakeSqlite } from './fakes/sqlite';

let container, sqlite, open, db;
const insert = (value) => ({ sql: 'INSERT INTO notes VALUES (?)', params: [value] });
const valuesIn = async (database) =>
  (await database.query('SELECT value FROM notes ORDER BY rowid')).map((row) => row.value);

beforeEach(async () => {
  container = createContainer();
  sqlite = fakeSqlite(container.documents);
  open = createDatabaseOpener(sqlite);
  db = await open();
  await db.query('CREATE TABLE notes (value UNIQUE)');
});
afterEach(() => container.remove());

test('text, numbers and null come back as they went in', async () => {
  const values = [`'); DROP TABLE notes; -- "é" 🧾`, 17.99, 99_999_999_999, null];
  await db.commit(values.map(insert));
  expect(await valuesIn(db)).toEqual(values);
  expect(await db.query('SELECT value FROM notes WHERE value = ?', [17.99])).toEqual([
    { value: 17.99 },
  ]);
});

test('a commit that fails part way changes nothing, and the next one works', async () => {
  await expect(db.commit([insert('a'), insert('b'), insert('a')])).rejects.toThrow('UNIQUE');
  await db.commit([insert('c')]);
  expect(await valuesIn(db)).toEqual(['c']);
});

test('a statement with an empty list of parameters still runs', async () => {
  await db.commit([insert('a'), { sql: 'DELETE FROM notes', params: [] }]);
  expect(await valuesIn(db)).toEqual([]);
});

test('a commit of no statements succeeds', async () => {
  await expect(db.commit([])).resolves.toBeUndefined();
});

test('calls run in the order in which they were made, and closing waits for them', async () => {
  const [, between] = await Promise.all([
    db.commit([insert('a')]),
    valuesIn(db),
    db.commit([insert('b')]),
    db.close(),
  ]);
  expect(between).toEqual(['a']);
  expect(await valuesIn(await open())).toEqual(['a', 'b']);
});

test('opening again retires a connection that was never closed', async () => {
  const [, next] = await Promise.all([db.commit([insert('a')]), open()]);
  await expect(db.commit([insert('late')])).rejects.toThrow('closed');
  await db.close();
  expect(await valuesIn(next)).toEqual(['a']);
});

test('the database opens after a reload has left the native connection behind', async () => {
  await db.commit([insert('a')]);
  expect(await valuesIn(await createDatabaseOpener(sqlite)())).toEqual(['a']);
});

test('opening can be tried again after a failure', async () => {
  const folder = `${container.documents}/later`;
  const openLater = createDatabaseOpener(fakeSqlite(folder));
  await expect(openLater()).rejects.toThrow('directory does not exist');
  mkdirSync(folder);
  expect(await (await openLater()).query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

test('a damaged file is reported and left as it was', async () => {
  await db.close();
  const path = `${container.documents}/${readdirSync(container.documents)[0]}`;
  const damage = 'not a database '.repeat(100);
  writeFileSync(path, damage);
  await expect(open().then(valuesIn)).rejects.toThrow('not a database');
  expect(readFileSync(path, 'utf8')).toBe(damage);
});
