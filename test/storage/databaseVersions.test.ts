import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadPlanDocument } from '../../src/entities/plan';
import { createDatabase } from '../../src/shared/database/createDatabase';
import { createFakeServices, createMemoryKeyValueStore } from '../fakes/createFakeServices';
import { createMemoryConnection, openMemoryDatabase } from '../fakes/memoryDatabase';
import { startStore } from '../startStore';

// The fixtures hold what release 1.0 stores. They never change.
const readFixture = (fileName) => readFileSync(path.join(__dirname, 'fixtures', fileName));

async function startStoreFromRelease1(prepareDatabase = () => {}) {
  const sqlite = await openMemoryDatabase(readFixture('version-1.db'));
  prepareDatabase(sqlite);
  const bytesBeforeStart = sqlite.export();
  const store = await startStore(
    createFakeServices({
      database: createDatabase(async () => createMemoryConnection(sqlite)),
      keyValueStore: createMemoryKeyValueStore(JSON.parse(readFixture('version-1-records.json'))),
    }),
  );
  return { ...store, sqlite, bytesBeforeStart };
}

test('the data of release 1.0 opens whole', async () => {
  const { startupResult, getState } = await startStoreFromRelease1();
  expect(startupResult).toEqual({ status: 'ready', unreadableCount: 0 });
  expect(getState()).toMatchObject({
    settings: { lengthUnit: 'cm', language: 'de' },
    entitlement: { isPro: true, usage: { trialsUsed: 1, arInputsUsed: 1 } },
    cargo: {
      folders: [{ name: 'Tuesday north route', stopNames: { 1: 'Harbour Street' } }],
      items: [{ name: 'Cartons' }, { name: 'Drums' }, { name: 'Library crate', folderId: null }],
    },
    vehicle: { storedVehicles: [{ name: '18 t rigid' }], choices: [{ mode: 'selected' }] },
    plan: { entries: [{ name: 'Saved route', isSaved: true, loadedUnitCount: 8 }] },
  });
});

test('a plan stored by release 1.0 opens', async () => {
  const { dispatch, getState } = await startStoreFromRelease1();
  const document = await dispatch(loadPlanDocument(getState().plan.entries[0].id));
  expect(document.placements).toHaveLength(8);
});

test('a database from a newer version is not altered', async () => {
  const { startupResult, sqlite, bytesBeforeStart } = await startStoreFromRelease1((database) =>
    database.run('PRAGMA user_version = 99'),
  );
  expect(startupResult).toEqual({ status: 'newer-database' });
  expect(Buffer.compare(sqlite.export(), bytesBeforeStart)).toBe(0);
});
