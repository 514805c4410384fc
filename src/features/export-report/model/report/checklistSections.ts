// The loader's manifest and the driver's unloading list.
import { markup, renderEach, type Html } from './html';
import type { ReportContext } from './reportContext';
import {
  getLoadName,
  renderHeader,
  renderItemName,
  renderPhrases,
  renderPicture,
  renderStopBadge,
} from './reportParts';
import { renderTable, type Column } from './table';
import { getStopName } from '../../../../entities/cargo';
import {
  describeExtent,
  describeOrientation,
  describePosition,
  describeStopCargo,
  getUnloadingLines,
  type Load,
  type LoadStop,
  type Step,
} from '../../../../entities/plan';
import { getPictureKey, hasStopPictures } from '../pictures';

/** A stop with at most this many rows stays on one page. */
const MAX_UNBROKEN_ROW_COUNT = 10;

type Line = Pick<Step, 'item' | 'units'>;

const TICK_COLUMN: Column<Line> = {
  title: '',
  widthPercent: 4,
  renderCell: () => markup`<span class="tick"></span>`,
};

function createLineColumns(
  { vehicle }: Load,
  describeUnits: typeof describePosition,
  context: ReportContext,
): Column<Line>[] {
  const { t, formatter } = context;
  return [
    {
      title: t('report.quantity'),
      kind: 'number',
      widthPercent: 9,
      renderCell: ({ units }) => markup`<b>${formatter.formatNumber(units.length)} ×</b>`,
    },
    {
      title: t('report.item'),
      kind: 'name',
      widthPercent: 29,
      renderCell: ({ item, units }) => renderItemName(item, context, units[0].color),
    },
    {
      title: t('report.position'),
      renderCell: ({ units }) => renderPhrases(describeUnits(units, vehicle, context)),
    },
  ];
}

type StopContent = { rowCount: number; table: Html; picture?: Html };

function renderStop(loadStop: LoadStop, content: StopContent, context: ReportContext): Html {
  const { t, document } = context;
  const { stop } = loadStop;
  return markup`<div class="stop ${content.rowCount <= MAX_UNBROKEN_ROW_COUNT && 'unbroken'}">
    <div class="row">
      ${renderStopBadge(stop)}
      <div class="grow">
        <h3>${getStopName(document.plan.inputSnapshot.stopNames, stop, t)}</h3>
        <p class="muted">${describeStopCargo(loadStop, context)}</p>
      </div>
      ${content.picture}
    </div>
    ${content.table}
  </div>`;
}

function renderChecklistHeader(load: Load, kind: 'manifest' | 'unloading', context: ReportContext) {
  const { t, document } = context;
  return renderHeader(
    t(`report.${kind}.title`),
    document.plan.name,
    markup`<h2>${getLoadName(load, context)}</h2><p class="muted">${t(`report.${kind}.hint`)}</p>`,
  );
}

export async function renderManifestSection(load: Load, context: ReportContext): Promise<Html> {
  const { t, formatter } = context;
  const columns: Column<Step>[] = [
    {
      title: t('report.step'),
      widthPercent: 6,
      renderCell: (step) => formatter.formatNumber(step.index + 1),
    },
    ...createLineColumns(load, describePosition, context),
    {
      title: t('report.orientation'),
      widthPercent: 18,
      renderCell: ({ units }) => describeOrientation(units[0], t),
    },
    TICK_COLUMN,
  ];
  const stops = await renderEach([...load.stops].reverse(), async (loadStop) => {
    const picture = hasStopPictures(load)
      ? renderPicture(getPictureKey(load, loadStop), '', context)
      : undefined;
    const table = await renderTable(loadStop.steps, columns);
    return renderStop(loadStop, { rowCount: loadStop.steps.length, table, picture }, context);
  });
  return markup`<section class="page">${renderChecklistHeader(load, 'manifest', context)}${stops}</section>`;
}

export async function renderUnloadingSection(load: Load, context: ReportContext): Promise<Html> {
  const columns = [...createLineColumns(load, describeExtent, context), TICK_COLUMN];
  const stops = await renderEach(load.stops, async (loadStop) => {
    const lines = getUnloadingLines(loadStop);
    const table = await renderTable(lines, columns);
    return renderStop(loadStop, { rowCount: lines.length, table }, context);
  });
  return markup`<section class="continuation unbroken">${renderChecklistHeader(load, 'unloading', context)}${stops}</section>`;
}
