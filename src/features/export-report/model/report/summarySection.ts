import { markup, type Html } from './html';
import type { ReportContext } from './reportContext';
import {
  getLoadName,
  renderHeader,
  renderItemName,
  renderPicture,
  renderStopBadge,
  renderWarning,
} from './reportParts';
import { renderTable } from './table';
import { getStopName } from '../../../../entities/cargo';
import { getLoads, getPlanWarnings, groupVisitsByStop, type Load } from '../../../../entities/plan';
import { getRequired, groupBy, indexById, sumBy } from '../../../../shared/collections/collections';
import { COVER_PICTURE_KEY } from '../pictures';

/** With more rows, the picture would push the summary onto a second page. */
const MAX_ROW_COUNT_WITH_COVER = 10;

function getCostTitle(loads: Load[], { t }: ReportContext): string {
  const isEstimate = loads.some(({ vehicle }) => vehicle.hasEstimatedCost);
  return t(isEstimate ? 'report.estimatedCost' : 'report.cost');
}

function renderFigures(loads: Load[], context: ReportContext): Html {
  const { t, formatter, document, includesCosts } = context;
  const { plan, placements } = document;
  const totalCount = sumBy(plan.inputSnapshot.items, (item) => item.qty);
  const counts = totalCount > placements.length ? [placements.length, totalCount] : [totalCount];
  const figures = [
    [t('report.vehicles'), formatter.formatNumber(loads.length)],
    [t('report.unitsLoaded'), counts.map((count) => formatter.formatNumber(count)).join(' / ')],
    [t('report.weight'), formatter.formatWeight(sumBy(loads, (load) => load.legs[0].weightKg))],
    [t('report.volume'), formatter.formatVolume(sumBy(loads, (load) => load.volumeMm3))],
  ];
  if (includesCosts) {
    figures.push([
      getCostTitle(loads, context),
      formatter.formatMoney(plan.totalCost, plan.currency),
    ]);
  }
  return markup`<div class="figures">${figures.map(
    ([label, value]) => markup`<div><span class="muted">${label}</span><b>${value}</b></div>`,
  )}</div>`;
}

function renderVehicleTable(loads: Load[], context: ReportContext): Promise<Html> {
  const { t, formatter, document, includesCosts } = context;
  return renderTable(loads, [
    {
      title: t('report.vehicle'),
      kind: 'name',
      renderCell: (load) => markup`<b>${getLoadName(load, context)}</b>`,
    },
    {
      title: t('report.units'),
      kind: 'number',
      renderCell: ({ units }) => formatter.formatNumber(units.length),
    },
    {
      title: t('report.weight'),
      kind: 'number',
      renderCell: ({ legs }) => formatter.formatWeight(legs[0].weightKg),
    },
    {
      title: t('report.volumeFill'),
      kind: 'number',
      renderCell: (load) => formatter.formatPercent(load.volumeFill),
    },
    {
      title: t('report.weightFill'),
      kind: 'number',
      renderCell: (load) => formatter.formatPercent(load.weightFill),
    },
    includesCosts && {
      title: getCostTitle(loads, context),
      kind: 'number',
      renderCell: ({ index }) =>
        formatter.formatMoney(document.vehicles[index].cost, document.plan.currency),
    },
  ]);
}

function renderStopTable(loads: Load[], { t, formatter, document }: ReportContext): Promise<Html> {
  return renderTable(groupVisitsByStop(loads), [
    {
      title: t('report.stop'),
      kind: 'name',
      renderCell: ({ stop }) =>
        markup`${renderStopBadge(stop)}&ensp;<b>${getStopName(document.plan.inputSnapshot.stopNames, stop, t)}</b>`,
    },
    loads.length > 1 && {
      title: t('report.vehicles'),
      renderCell: (row) => row.visits.map(({ load }) => load.index + 1).join(', '),
    },
    {
      title: t('report.units'),
      kind: 'number',
      renderCell: (row) => formatter.formatNumber(sumBy(row.visits, ({ units }) => units.length)),
    },
    {
      title: t('report.weight'),
      kind: 'number',
      renderCell: (row) => formatter.formatWeight(sumBy(row.visits, ({ weightKg }) => weightKg)),
    },
  ]);
}

function renderUnplacedTable(context: ReportContext): Promise<Html> {
  const { t, formatter, document } = context;
  const { inputSnapshot, unplacedItems } = document.plan;
  const itemsById = indexById(inputSnapshot.items);
  const rows = unplacedItems.map((row) => ({ ...row, item: getRequired(itemsById, row.itemId) }));
  return renderTable(rows, [
    {
      title: t('report.item'),
      kind: 'name',
      renderCell: ({ item }) => renderItemName(item, context),
    },
    { title: t('report.stop'), renderCell: ({ item }) => renderStopBadge(item.stop) },
    { title: t('report.reason'), renderCell: ({ reason }) => t(`plan.unplaced.${reason}`) },
    {
      title: t('report.units'),
      kind: 'number',
      renderCell: ({ qty }) => formatter.formatNumber(qty),
    },
  ]);
}

/** The totals per stop or, for a shipment of a few items to one stop, per item. */
async function renderCargoTotals(loads: Load[], context: ReportContext) {
  const { t, formatter } = context;
  const units = loads.flatMap((load) => load.units);
  const stopCount = new Set(units.map(({ item }) => item.stop)).size;
  const itemRows = [...groupBy(units, ({ item }) => item)];
  if (stopCount > 1 || itemRows.length > MAX_ROW_COUNT_WITH_COVER) {
    const table = await renderStopTable(loads, context);
    return { title: t('report.stops'), rowCount: stopCount, table };
  }
  const table = await renderTable(itemRows, [
    {
      title: t('report.item'),
      kind: 'name',
      renderCell: ([item, [unit]]) => renderItemName(item, context, unit.color),
    },
    {
      title: t('report.units'),
      kind: 'number',
      renderCell: ([, { length }]) => formatter.formatNumber(length),
    },
    {
      title: t('report.weight'),
      kind: 'number',
      renderCell: ([item, { length }]) => formatter.formatWeight(item.weightKg * length),
    },
  ]);
  return { title: t('report.cargo'), rowCount: itemRows.length, table };
}

export async function renderSummarySection(context: ReportContext): Promise<Html> {
  const { t, formatter, document } = context;
  const { plan } = document;
  const loads = getLoads(document);
  const totals = await renderCargoTotals(loads, context);
  const warnings = getPlanWarnings(document).map((warning) => {
    const load = warning.loadIndex !== null && loads.length > 1 ? loads[warning.loadIndex] : null;
    return renderWarning(warning, context, load ? getLoadName(load, context) : undefined);
  });
  const rowCount = loads.length + totals.rowCount + plan.unplacedItems.length + warnings.length;
  return markup`<section>
    ${renderHeader(t('report.title'), formatter.formatDate(plan.createdAt), markup`<h1>${plan.name}</h1>`)}
    ${renderFigures(loads, context)}
    ${
      loads.length > 0 &&
      markup`${rowCount <= MAX_ROW_COUNT_WITH_COVER && renderPicture(COVER_PICTURE_KEY, 'cover', context)}
        <h3>${t('report.vehicles')}</h3>${await renderVehicleTable(loads, context)}
        <div class="unbroken"><h3>${totals.title}</h3>${totals.table}</div>`
    }
    ${
      plan.unplacedItems.length > 0 &&
      markup`<h3>${t('report.notLoaded')}</h3>${await renderUnplacedTable(context)}`
    }
    <div class="unbroken">
      ${warnings.length > 0 && markup`<h3>${t('report.warnings')}</h3>${warnings}`}
      <p class="note"><br>${t('report.disclaimer')}</p>
    </div>
  </section>`;
}
