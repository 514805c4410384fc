import { createReportHtml } from './createReportHtml';
import { getPageSize, type ReportContext } from './reportContext';
import { buildCargoItem, buildVehicle } from '../../../../../test/builders';
import { buildPlanDocument } from '../../../../../test/buildPlanDocument';
import { getLoads, type PlanDocument } from '../../../../entities/plan';
import { createTranslator } from '../../../../shared/i18n/translator';
import { createFormatter } from '../../../../shared/units/formatter';
import { listPictures } from '../pictures';

function renderReport(document: PlanDocument, overrides: Partial<ReportContext> = {}) {
  const pictureKeys = getLoads(document)
    .flatMap(listPictures)
    .map(({ key }) => key);
  return createReportHtml({
    t: createTranslator('en').t,
    formatter: createFormatter({ locale: 'en-GB', lengthUnit: 'mm', weightUnit: 'kg' }),
    document,
    pictures: new Map(pictureKeys.map((key) => [key, `picture:${key}`])),
    includesCosts: false,
    pageSize: getPageSize('GB'),
    ...overrides,
  });
}

const TWO_STOP_PLAN = buildPlanDocument({
  items: [
    buildCargoItem({ id: 'desks', name: 'Desks', stop: 2, qty: 1 }),
    buildCargoItem({ id: 'chairs', name: 'Chairs', stop: 1, qty: 1 }),
  ],
  loads: [{ placements: [{ itemId: 'desks' }, { itemId: 'chairs', xMm: 605 }] }],
});

test('names stay text wherever they appear', async () => {
  const name = '<marquee title="x">R&D</marquee>';
  const html = await renderReport(
    buildPlanDocument({
      name,
      items: [buildCargoItem({ name, qty: 2 })],
      stopNames: { 1: name },
      loads: [{ vehicle: buildVehicle({ name }), placements: [{}] }],
      unplacedItems: [{ itemId: 'item-1', qty: 1, reason: 'no-space' }],
    }),
  );
  expect(html).toContain('&lt;marquee title=&quot;x&quot;&gt;R&amp;D');
  expect(html).not.toContain('<marquee');
});

test('costs are left out by default', async () => {
  expect(await renderReport(buildPlanDocument())).not.toMatch(/€|cost/i);
});

test('costs appear when they are switched on', async () => {
  expect(await renderReport(buildPlanDocument(), { includesCosts: true })).toContain('€420');
});

test('the cost of a market vehicle is labeled as an estimate', async () => {
  const loads = [{ vehicle: buildVehicle({ hasEstimatedCost: true }), placements: [{}] }];
  const html = await renderReport(buildPlanDocument({ loads }), { includesCosts: true });
  expect(html).toContain('Estimated cost');
});

test('the manifest starts with the last stop, and the unloading list with the first', async () => {
  const html = await renderReport(TWO_STOP_PLAN);
  expect(html.match(/Desks|Chairs/g)).toEqual(['Desks', 'Chairs', 'Chairs', 'Desks']);
});

test('each stop of a route has a picture in the manifest', async () => {
  const [, manifest] = (await renderReport(TWO_STOP_PLAN)).split('Loading manifest');
  expect(manifest.match(/picture:[^"]+/g)).toEqual(['picture:0/2', 'picture:0/1']);
});

test('an overloaded axle is marked by a symbol, not by color alone', async () => {
  const items = [buildCargoItem({ weightKg: 9000, qty: 1 })];
  const html = await renderReport(buildPlanDocument({ items, loads: [{ placements: [{}] }] }));
  expect(html).toMatch(/▲ [\d,]+\skg/);
});

test('a plan with nothing loaded lists its cargo with the reason', async () => {
  const unplacedItems = [{ itemId: 'item-1', qty: 2, reason: 'too-heavy' as const }];
  const html = await renderReport(buildPlanDocument({ loads: [], unplacedItems }));
  expect(html).toContain('Heavier than any payload');
});

test('the report follows the language and units', async () => {
  const html = await renderReport(buildPlanDocument(), {
    t: createTranslator('de').t,
    formatter: createFormatter({ locale: 'de-DE', lengthUnit: 'in', weightUnit: 'lb' }),
  });
  expect(html).toMatch(/Ladeliste[^]+23,62 × 15,75 × 15,75\sin · 30,9\slb/);
});

test.each([
  ['US', '612pt 792pt'],
  ['DE', '595pt 842pt'],
  [null, '595pt 842pt'],
])('region %s prints on a page of %s', async (regionCode, size) => {
  const html = await renderReport(buildPlanDocument(), { pageSize: getPageSize(regionCode) });
  expect(html).toContain(`size: ${size};`);
});

test('a block of 5,000 units is one step of the manifest', async () => {
  const placements = Array.from({ length: 5000 }, () => ({ stepIndex: 0 }));
  const items = [buildCargoItem({ qty: 5000, weightKg: 1 })];
  const html = await renderReport(buildPlanDocument({ items, loads: [{ placements }] }));
  expect(html.match(/5,000 ×/g)).toHaveLength(2);
});
