import { markup, type Html } from './html';
import { renderLoadDiagram } from './loadDiagram';
import type { ReportContext } from './reportContext';
import {
  getLoadName,
  GRAVITY_SYMBOL,
  renderHeader,
  renderPhrases,
  renderPicture,
  renderWarning,
  SEVERITY_SYMBOLS,
} from './reportParts';
import { colors } from './reportStyles';
import { renderTable, type Column } from './table';
import { getCargoSpaceVolume } from '../../../../../modules/packing-engine/src/geometry';
import {
  getAxleGroupReadings,
  getAxleReadings,
  getLegName,
  type AxleLevel,
  type Leg,
  type Load,
  type PlanWarning,
  type Severity,
} from '../../../../entities/plan';
import { getPictureKey } from '../pictures';

const GAUGE_RADIUS = 17;
/** With more axles, a column covers a group of them. */
const MAX_AXLE_COLUMN_COUNT = 5;

const AXLE_SEVERITIES: Record<AxleLevel, Severity | null> = {
  ok: null,
  'near-limit': 'warning',
  overloaded: 'danger',
  'too-light': 'danger',
};

function renderFlagged(text: string, severity: Severity | null): Html | string {
  return severity
    ? markup`<span class="${severity}">${SEVERITY_SYMBOLS[severity]} ${text}</span>`
    : text;
}

function renderGauge(ratio: number, label: string, detail: string, context: ReportContext): Html {
  const circumference = 2 * Math.PI * GAUGE_RADIUS;
  return markup`<div class="row">
    <svg width="42" height="42" viewBox="-21 -21 42 42" fill="none" stroke-width="7">
      <circle r="${GAUGE_RADIUS}" stroke="${colors.border}"/>
      <circle r="${GAUGE_RADIUS}" stroke="${colors.accentFill}" stroke-dasharray="${ratio * circumference} ${circumference}" transform="rotate(-90)"/>
    </svg>
    <p><b>${context.formatter.formatPercent(ratio)}</b> ${label}<br><span class="muted">${detail}</span></p>
  </div>`;
}

function describeLateralOffset(
  { lateralOffsetRatio }: Leg,
  { t, formatter }: ReportContext,
): string {
  const percent = formatter.formatPercent(Math.abs(lateralOffsetRatio), 1);
  if (percent === formatter.formatPercent(0, 1)) return t('plan.position.center');
  return `${percent} ${t(lateralOffsetRatio < 0 ? 'plan.position.left' : 'plan.position.right')}`;
}

function renderGauges(load: Load, context: ReportContext): Html {
  const { t, formatter } = context;
  const { vehicle } = load;
  const [departure] = load.legs;
  const volume = `${formatter.formatVolumeValue(load.volumeMm3)} / ${formatter.formatVolume(getCargoSpaceVolume(vehicle))}`;
  const weight = `${formatter.formatWeightValue(departure.weightKg)} / ${formatter.formatWeight(vehicle.payloadKg)}`;
  const centerOfGravity = [
    t('plan.position.fromFront', {
      distance: formatter.formatDistance(departure.centerOfGravity.x),
    }),
    t('report.aboveFloor', { distance: formatter.formatDistance(departure.centerOfGravity.z) }),
    describeLateralOffset(departure, context),
  ];
  return markup`<div class="gauges grow">
    ${renderGauge(load.volumeFill, t('report.volumeFill'), volume, context)}
    ${renderGauge(load.weightFill, t('report.weightFill'), weight, context)}
    <div class="row">
      <svg width="42" height="42" viewBox="-11 -11 22 22">${GRAVITY_SYMBOL}</svg>
      <p>${t('report.centerOfGravity')}<br><span class="muted">${renderPhrases(centerOfGravity.join(' · '))}</span></p>
    </div>
  </div>`;
}

function renderLegTable({ vehicle, legs }: Load, context: ReportContext): Promise<Html> {
  const { t, formatter } = context;
  const getReadings =
    vehicle.axles.length > MAX_AXLE_COLUMN_COUNT ? getAxleGroupReadings : getAxleReadings;
  const rows = legs.map((leg) => ({ leg, readings: getReadings(vehicle, leg, t) }));
  const axleColumns = rows[0].readings.map(
    ({ name, maxKg }, index): Column<(typeof rows)[number]> => ({
      title: markup`${name}<br><span class="muted">≤&nbsp;${formatter.formatWeight(maxKg)}</span>`,
      kind: 'number',
      renderCell: ({ readings }) =>
        renderFlagged(
          formatter.formatWeight(readings[index].loadKg),
          AXLE_SEVERITIES[readings[index].level],
        ),
    }),
  );
  return renderTable(rows, [
    { title: t('report.leg'), renderCell: ({ leg }) => markup`<b>${getLegName(leg, t)}</b>` },
    {
      title: t('report.cargo'),
      kind: 'number',
      renderCell: ({ leg }) => formatter.formatWeight(leg.weightKg),
    },
    ...axleColumns,
    {
      title: t('report.offCenter'),
      kind: 'number',
      renderCell: ({ leg }) =>
        renderFlagged(
          describeLateralOffset(leg, context),
          leg.isOffCenterLaterally ? 'warning' : null,
        ),
    },
  ]);
}

/** `warnings` are those about this load. */
export async function renderVehicleSection(
  load: Load,
  warnings: PlanWarning[],
  context: ReportContext,
): Promise<Html> {
  const { t, formatter, document } = context;
  const { vehicle } = load;
  const hasAxles = vehicle.axles.length > 0;
  const facts = [
    formatter.formatDimensions(vehicle.innerLMm, vehicle.innerWMm, vehicle.innerHMm),
    t('common.unitCount', { count: load.units.length }),
    t('common.stopCount', { count: load.stops.length }),
  ];
  const axleNote = [
    t('report.axleLegend', SEVERITY_SYMBOLS),
    ...(vehicle.hasEstimatedAxles ? [t('report.estimatedAxles')] : []),
  ];
  return markup`<section class="page">
    ${renderHeader(
      t('report.overview'),
      document.plan.name,
      markup`<h2>${getLoadName(load, context)}</h2><p class="muted">${facts.join(' · ')}</p>`,
    )}
    ${warnings.map((warning) => renderWarning(warning, context))}
    <div class="row">${renderPicture(getPictureKey(load), 'overview', context)}${renderGauges(load, context)}</div>
    ${renderLoadDiagram(load, context)}
    <div class="unbroken">
      <h3>${t(hasAxles ? 'report.axleLoads' : 'report.legWeights')}</h3>
      ${await renderLegTable(load, context)}
      ${hasAxles && markup`<p class="note">${axleNote.join(' ')}</p>`}
    </div>
  </section>`;
}
