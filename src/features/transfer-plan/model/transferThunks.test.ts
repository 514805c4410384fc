import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { importPickedFile, sharePlanFile } from './transferThunks';
import { buildCargoItem, buildFolder, buildVehicle } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { startStore } from '../../../../test/startStore';
import { deleteFolder, saveCargo } from '../../../entities/cargo';
import {
  addPlan,
  getPlanWarnings,
  loadPlanDocument,
  selectSavedPlans,
} from '../../../entities/plan';

const SEED = 20270110;
const version1File = readFileSync('test/storage/fixtures/version-1.loadplan');

async function importBytes(bytes, { sizeBytes = bytes.length, store } = {}) {
  const { dispatch, getState, services } = store ?? (await startStore());
  services.files.pickFile = async () => ({ name: 'plan', sizeBytes, readBytes: async () => bytes });
  const { status, planId } = await dispatch(importPickedFile());
  const storedDocument =
    planId && (await (await startStore(services)).dispatch(loadPlanDocument(planId)));
  return { status, storedDocument, savedPlans: selectSavedPlans(getState()) };
}

async function exportBytes(document) {
  const services = createFakeServices();
  const shareText = jest.spyOn(services.files, 'shareText');
  await (await startStore(services)).dispatch(sharePlanFile(document));
  return Buffer.from(shareText.mock.calls[0][0].text);
}

function editVersion1File(edit) {
  const document = JSON.parse(version1File);
  edit(document);
  return Buffer.from(JSON.stringify(document));
}

const arbitraryPlan = fc
  .array(
    fc.record({
      name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }).map((text) => `a${text}z`),
      weightKg: fc.integer({ min: 1, max: 500_000 }).map((value) => value / 100),
      stop: fc.integer({ min: 1, max: 20 }),
      rotation: fc.constantFrom('LWH', 'WLH', 'LHW', 'HLW', 'WHL', 'HWL'),
      xMm: fc.nat(6000),
      yMm: fc.nat(1500),
      unplacedCount: fc.nat(2),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((lines) => {
    const sorted = lines
      .toSorted((a, b) => b.stop - a.stop)
      .map((line, index) => ({ ...line, id: `item-${index}` }));
    return buildPlanDocument({
      items: sorted.map(({ id, name, weightKg, stop, unplacedCount }) =>
        buildCargoItem({ id, name, weightKg, stop, qty: 1 + unplacedCount }),
      ),
      loads: [
        {
          placements: sorted.map(({ id, rotation, xMm, yMm }) => ({
            itemId: id,
            rotation,
            xMm,
            yMm,
          })),
        },
      ],
      unplacedItems: sorted
        .filter(({ unplacedCount }) => unplacedCount > 0)
        .map(({ id, unplacedCount }) => ({ itemId: id, qty: unplacedCount, reason: 'no-space' })),
    });
  });

test('export then import gives an identical plan, marked as imported', async () => {
  const property = fc.asyncProperty(arbitraryPlan, async (document) => {
    const { storedDocument } = await importBytes(await exportBytes(document));
    expect(storedDocument).toEqual({ ...document, plan: { ...document.plan, imported: true } });
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test('a version 1 file opens', async () => {
  const { savedPlans } = await importBytes(version1File);
  expect(savedPlans).toMatchObject([{ name: 'Saved route', loadedUnitCount: 8, stopCount: 2 }]);
});

test('a file that an editor saved with a byte order mark opens', async () => {
  const { status } = await importBytes(Buffer.concat([Buffer.from('\uFEFF'), version1File]));
  expect(status).toBe('imported');
});

test('opening the same file twice gives one plan', async () => {
  const store = await startStore();
  await importBytes(version1File, { store });
  expect((await importBytes(version1File, { store })).savedPlans).toHaveLength(1);
});

test("a file with a stored plan's id and other content becomes a second plan", async () => {
  const store = await startStore();
  const editedFile = editVersion1File(
    ({ vehicles }) => (vehicles[0].vehicleSnapshot.payloadKg = 99),
  );
  await importBytes(version1File, { store });
  await importBytes(editedFile, { store });
  expect((await importBytes(editedFile, { store })).savedPlans).toHaveLength(2);
});

test('opening the file of an unsaved result lists that result under Plans', async () => {
  const store = await startStore();
  const document = buildPlanDocument();
  await store.services.database.run("INSERT INTO folders VALUES ('folder-1', '{}')");
  await store.dispatch(addPlan(document, 'folder-1'));
  const { savedPlans } = await importBytes(await exportBytes(document), { store });
  expect(savedPlans).toMatchObject([{ id: document.plan.id, imported: false }]);
});

test("the file of a deleted folder's unsaved result is stored again", async () => {
  const store = await startStore();
  const folder = buildFolder();
  const document = buildPlanDocument();
  await store.dispatch(saveCargo({ folder }));
  await store.dispatch(addPlan(document, folder.id));
  await store.dispatch(deleteFolder(folder.id));
  const { storedDocument } = await importBytes(await exportBytes(document), { store });
  expect(storedDocument?.plan.id).toBe(document.plan.id);
});

test('fill and axle loads are recomputed from the placements', async () => {
  const { storedDocument } = await importBytes(
    editVersion1File(({ vehicles }) =>
      Object.assign(vehicles[0], { volumeFill: 1, axleLoads: [] }),
    ),
  );
  expect(storedDocument.vehicles).toEqual(JSON.parse(version1File).vehicles);
});

test('a plan over its payload opens with the red warning', async () => {
  const vehicle = buildVehicle({ payloadKg: 20 });
  const document = buildPlanDocument({ loads: [{ vehicle, placements: [{}, { yMm: 405 }] }] });
  const { storedDocument } = await importBytes(await exportBytes(document));
  expect(getPlanWarnings(storedDocument)[0]).toMatchObject({
    type: 'payload-exceeded',
    excessKg: 8,
  });
});

test('an oversize file is refused', async () => {
  const result = await importBytes(version1File, { sizeBytes: 21 * 1024 * 1024 });
  expect(result).toMatchObject({ status: 'oversize', savedPlans: [] });
});

test('a file of a later version is refused as such', async () => {
  const result = await importBytes(editVersion1File((document) => (document.version = 2)));
  expect(result).toMatchObject({ status: 'newer-version', savedPlans: [] });
});

test.each([
  ['refers to a missing item', ({ placements }) => (placements[0].itemId = 'missing')],
  ['refers to a missing vehicle', ({ placements }) => (placements[0].planVehicleId = 'missing')],
  ['lacks a placement', ({ placements }) => placements.pop()],
  ['has a unit outside its vehicle', ({ placements }) => (placements[0].xMm = 50_000)],
  ['has placements out of order', ({ placements }) => placements.reverse()],
  ['names stop 21', ({ plan }) => (plan.inputSnapshot.stopNames[21] = 'Depot')],
  ['has a vehicle twice', ({ vehicles }) => vehicles.push(vehicles[0])],
])('a file that %s is refused', async (_fault, edit) => {
  const result = await importBytes(editVersion1File(edit));
  expect(result).toMatchObject({ status: 'corrupt', savedPlans: [] });
});

test('a truncated file is refused', async () => {
  const property = fc.asyncProperty(fc.nat(version1File.length - 2), async (length) => {
    const result = await importBytes(version1File.subarray(0, length));
    expect(result).toMatchObject({ status: 'corrupt', savedPlans: [] });
  });
  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

test('a file with a changed byte is either refused or stored as a readable plan', async () => {
  const arbitraryChange = fc.tuple(fc.nat(version1File.length - 1), fc.nat(255));
  const property = fc.asyncProperty(arbitraryChange, async ([index, byte]) => {
    const { status, storedDocument, savedPlans } = await importBytes(
      Uint8Array.from(version1File).with(index, byte),
    );
    expect(savedPlans).toHaveLength(status === 'imported' ? 1 : 0);
    expect(storedDocument).not.toBeNull();
  });
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
