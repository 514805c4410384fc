// The side view, the top view and the weight along the length, on one shared x axis.
import { markup, type Html } from './html';
import type { ReportContext } from './reportContext';
import { GRAVITY_SYMBOL } from './reportParts';
import { colors } from './reportStyles';
import {
  computeWeightProfile,
  type Bounds,
  type Load,
  type PlacedUnit,
} from '../../../../entities/plan';
import {
  createVehicleParts,
  getPartBounds,
  getPartColor,
  getVehicleBounds,
} from '../../../../entities/plan/scene/vehicleParts';
import { sumBy } from '../../../../shared/collections/collections';
import { getStopColor, getTextColorOn, shadeColor } from '../../../../shared/theme/colors';
import { KG_PER_UNIT } from '../../../../shared/units/units';

// CSS pixels.
const WIDTH = 690;
const LABEL_WIDTH = 92;
const END_MARGIN = 14;
/** For the side and top views together. */
const MAX_VIEWS_HEIGHT = 250;
const ROW_GAP = 16;
const BADGE_RADIUS = 8;
const BAR_LABEL_HEIGHT = 12;
const PROFILE_HEIGHT = 44;
const MIN_SECTION_LABEL_WIDTH = 46;

/** An orthographic view. `vertical` is the plan's axis that points up on the page. */
type View = {
  vertical: 'y' | 'z';
  getNearness: (bounds: Bounds) => number;
  projectX: (xMm: number) => number;
  projectY: (verticalMm: number) => number;
};

const round = (value: number) => Math.round(value * 10) / 10;

function renderBounds({ min, max }: Bounds, view: View, attributes: Html): Html {
  const [left, right] = [min.x, max.x].map(view.projectX);
  const [bottom, top] = [min[view.vertical], max[view.vertical]].map(view.projectY);
  return markup`<rect x="${left}" y="${top}" width="${round(right - left)}" height="${round(bottom - top)}" ${attributes}/>`;
}

/** Far to near. Of units with the same outline, only the nearest is drawn. */
function renderUnits(units: PlacedUnit[], view: View): Html {
  const { vertical, getNearness } = view;
  const isRound = ({ cylinderAxis }: PlacedUnit) => cylinderAxis === (vertical === 'z' ? 'y' : 'z');
  const unitsByOutline = new Map<string, PlacedUnit>();
  for (const unit of units) {
    const key = `${unit.min.x} ${unit.max.x} ${unit.min[vertical]} ${unit.max[vertical]} ${isRound(unit)}`;
    const nearestUnit = unitsByOutline.get(key);
    if (!nearestUnit || getNearness(unit) > getNearness(nearestUnit)) unitsByOutline.set(key, unit);
  }
  const shapes = [...unitsByOutline.values()]
    .sort((first, second) => getNearness(first) - getNearness(second))
    .map((unit) =>
      renderBounds(unit, view, markup`fill="${unit.color}"${isRound(unit) && markup` rx="100%"`}`),
    );
  return markup`<g stroke="${colors.surface}" stroke-width="0.5">${shapes}</g>`;
}

function renderGravityMarker({ legs }: Load, view: View): Html {
  const center = legs[0].centerOfGravity;
  return markup`<g transform="translate(${view.projectX(center.x)} ${view.projectY(center[view.vertical])})">${GRAVITY_SYMBOL}</g>`;
}

function renderSideView(load: Load, view: View): Html {
  const parts = createVehicleParts(load.vehicle)
    .sort((first, second) => second.yRange[0] - first.yRange[0])
    .map((part) => {
      const points = part.profile.map(([x, z]) => `${view.projectX(x)},${view.projectY(z)}`);
      return markup`<polygon points="${points.join(' ')}" fill="${getPartColor(part, colors)}"/>`;
    });
  return markup`${parts}${renderUnits(load.units, view)}${renderGravityMarker(load, view)}`;
}

function renderTopView(load: Load, view: View): Html {
  const { vehicle } = load;
  const parts = createVehicleParts(vehicle)
    .map((part) => ({ bounds: getPartBounds(part), color: getPartColor(part, colors) }))
    .sort((first, second) => view.getNearness(first.bounds) - view.getNearness(second.bounds))
    .map(({ bounds, color }) => renderBounds(bounds, view, markup`fill="${color}"`));
  const [near, far] = [0, vehicle.innerWMm].map(view.projectY);
  const axles = vehicle.axles.map(({ posMm }) => `M${view.projectX(posMm)} ${near + 5}V${far - 5}`);
  return markup`${parts}${renderUnits(load.units, view)}
    <path d="${axles.join('')}" stroke="${colors.text}" stroke-dasharray="5 3"/>
    ${renderGravityMarker(load, view)}`;
}

/** Each stop's number above the middle of its cargo, moved aside where numbers would overlap. */
function renderStopNumbers({ stops }: Load, projectX: View['projectX']): Html[] {
  let maxX = WIDTH - BADGE_RADIUS;
  return stops.map(({ stop, units }) => {
    const centerMm = sumBy(units, ({ min, max }) => (min.x + max.x) / 2) / units.length;
    const x = Math.min(projectX(centerMm), maxX);
    maxX = x - 2 * BADGE_RADIUS - 1;
    const color = getStopColor(stop);
    return markup`<circle cx="${x}" cy="${BADGE_RADIUS}" r="${BADGE_RADIUS}" fill="${color}"/>
      <text x="${x}" y="${BADGE_RADIUS + 3.5}" font-weight="bold" fill="${getTextColorOn(color)}">${stop}</text>`;
  });
}

function renderWeightProfile(
  { vehicle, units }: Load,
  projectX: View['projectX'],
  baseline: number,
  { formatter }: ReportContext,
): Html {
  const [start, end] = [0, vehicle.innerLMm].map(projectX);
  const sectionCount = Math.max(Math.floor((end - start) / MIN_SECTION_LABEL_WIDTH), 1);
  const sectionWidth = (end - start) / sectionCount;
  const weightsKg = computeWeightProfile(units, vehicle.innerLMm, sectionCount);
  const bars = weightsKg.map((weightKg, index) => {
    const height = round((PROFILE_HEIGHT * weightKg) / Math.max(...weightsKg));
    const left = round(start + index * sectionWidth);
    return markup`<rect x="${left + 1}" y="${baseline - height}" width="${round(sectionWidth - 2)}" height="${height}" fill="${shadeColor(colors.vehicleChassis, 0.2)}"/>
      <text x="${round(left + sectionWidth / 2)}" y="${baseline - height - 3}">${formatter.formatNumber(weightKg / KG_PER_UNIT[formatter.weightUnit])}</text>`;
  });
  return markup`${bars}<path d="M${start} ${baseline}H${end}" stroke="${colors.text}"/>
    <text x="${start}" y="${baseline + 12}" text-anchor="start">${formatter.formatDistance(0)}</text>
    <text x="${end}" y="${baseline + 12}" text-anchor="end">${formatter.formatDistance(vehicle.innerLMm)}</text>`;
}

export function renderLoadDiagram(load: Load, context: ReportContext): Html {
  const { t, formatter } = context;
  const { min, max } = getVehicleBounds(load.vehicle);
  const drawingWidth = WIDTH - LABEL_WIDTH - END_MARGIN;
  const scale = Math.min(
    drawingWidth / (max.x - min.x),
    MAX_VIEWS_HEIGHT / (max.z - min.z + max.y - min.y),
  );
  const left = LABEL_WIDTH + (drawingWidth - (max.x - min.x) * scale) / 2;
  const projectX = (xMm: number) => round(left + (xMm - min.x) * scale);
  const sideTop = 2 * BADGE_RADIUS + 4;
  const sideBottom = round(sideTop + (max.z - min.z) * scale);
  const planTop = sideBottom + ROW_GAP;
  const planBottom = round(planTop + (max.y - min.y) * scale);
  const baseline = planBottom + ROW_GAP + BAR_LABEL_HEIGHT + PROFILE_HEIGHT;
  const renderLabel = (label: string, top: number, bottom: number) =>
    markup`<text y="${round((top + bottom) / 2)}" text-anchor="start" font-weight="600">${label}</text>`;

  return markup`<svg class="unbroken" viewBox="0 0 ${WIDTH} ${baseline + ROW_GAP}" width="100%" font-size="10" text-anchor="middle" fill="${colors.textSecondary}">
    ${renderLabel(t('report.diagram.side'), sideTop, sideBottom)}
    ${renderLabel(t('report.diagram.top'), planTop, planBottom)}
    ${renderLabel(`${t('report.weight')} (${formatter.weightUnit})`, baseline - PROFILE_HEIGHT, baseline)}
    ${load.stops.length > 1 && renderStopNumbers(load, projectX)}
    ${renderSideView(load, {
      vertical: 'z',
      getNearness: (bounds) => -bounds.min.y,
      projectX,
      projectY: (zMm) => round(sideTop + (max.z - zMm) * scale),
    })}
    ${renderTopView(load, {
      vertical: 'y',
      getNearness: (bounds) => bounds.max.z,
      projectX,
      projectY: (yMm) => round(planTop + (max.y - yMm) * scale),
    })}
    ${renderWeightProfile(load, projectX, baseline, context)}
  </svg>`;
}
