import { randomUUID } from 'node:crypto';

import { openStatements } from '@test/expo-sqlite-double';
import { createShowWithJokes } from '@test/show-builders';
import { sql } from 'drizzle-orm';

import { openMigratedDatabase } from '@/data/database/database';
import { listPerformedJokes } from '@/data/shows/performed-joke-queries';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => jest.requireActual('@test/expo-sqlite-double').expoSqliteDouble);

function flushMicrotasks() {
  return new Promise((resolve) => queueMicrotask(resolve));
}

it('commits records after the migrations', async () => {
  const database = await openMigratedDatabase({ openDatabase, createUuid: randomUUID });

  const { show } = createShowWithJokes(database, ['A', 'B']);

  expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'A' }, { title: 'B' }]);
});

it.each(['get', 'run'])('commits after `%s` of a write that returns rows', async (methodName) => {
  const orm = await openDatabase();
  orm.run(sql`create table items (id)`);

  orm.transaction(() => orm[methodName](sql`insert into items values (1), (2) returning id`));

  expect(orm.all(sql`select id from items`)).toEqual([{ id: 1 }, { id: 2 }]);
});

it('prepares repeated SQL once', async () => {
  const orm = await openDatabase();

  for (const value of [1, 2, 3]) orm.get(sql`select ${value}`);

  expect(openStatements.size).toBe(1);
});

it('finalizes every statement, including one that failed', async () => {
  const orm = await openDatabase();
  expect(() => orm.run(sql`commit`)).toThrow();
  orm.get(sql`select 1`);

  await flushMicrotasks();

  expect(openStatements.size).toBe(0);
});

it('runs a prepared query again after its statement is finalized', async () => {
  const orm = await openDatabase();
  const query = orm
    .select({ tableCount: sql`count(*)` })
    .from(sql`sqlite_master`)
    .prepare();
  query.get();

  await flushMicrotasks();

  expect(query.get()).toEqual({ tableCount: 0 });
});
