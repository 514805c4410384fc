// Markup that several sections of the report share.
import { markup, type Html } from './html';
import type { ReportContext } from './reportContext';
import { colors } from './reportStyles';
import { describeUnit, type CargoItem } from '../../../../entities/cargo';
import {
  describeWarning,
  type Load,
  type PlanWarning,
  type Severity,
} from '../../../../entities/plan';
import { getRequired } from '../../../../shared/collections/collections';
import { getStopColor, getTextColorOn } from '../../../../shared/theme/colors';

/** They tell severities apart where the report is printed in grayscale. */
export const SEVERITY_SYMBOLS: Record<Severity, string> = { danger: '▲', warning: '△', info: '•' };

/** The quartered circle that marks a center of gravity, 16 wide around the origin. */
export const GRAVITY_SYMBOL = markup`<circle r="7.5" fill="${colors.surface}" stroke="${colors.text}"/>
  <path d="M0 -6A6 6 0 0 1 6 0H-6A6 6 0 0 0 0 6Z" fill="${colors.text}"/>`;

export function renderHeader(eyebrow: string, reference: string, content: Html): Html {
  return markup`<header>
    <p class="eyebrow"><b>${eyebrow}</b><span class="muted">${reference}</span></p>
    ${content}
  </header>`;
}

export function renderStopBadge(stop: number): Html {
  const color = getStopColor(stop);
  return markup`<span class="badge" style="background: ${color}; color: ${getTextColorOn(color)}">${stop}</span>`;
}

export function renderPicture(key: string, className: string, { pictures }: ReportContext): Html {
  return markup`<img class="${className}" alt="" src="${getRequired(pictures, key)}">`;
}

/** `subject` names the vehicle where the surrounding section does not. */
export function renderWarning(
  warning: PlanWarning,
  context: ReportContext,
  subject?: string,
): Html {
  const { severity } = warning;
  const text = describeWarning(warning, context.document, context);
  return markup`<p class="alert ${severity}">${SEVERITY_SYMBOLS[severity]} ${subject && `${subject}: `}${text}</p>`;
}

/** "Vehicle 2 · 18 t rigid", or only the name in a plan with one vehicle. */
export function getLoadName({ index, vehicle }: Load, { t, document }: ReportContext): string {
  if (document.vehicles.length === 1) return vehicle.name;
  return `${t('report.vehicle')} ${index + 1} · ${vehicle.name}`;
}

/** Text of the form "a · b · c", which wraps only between its parts. */
export function renderPhrases(text: string): Html {
  const [first, ...others] = text.split(' · ');
  return markup`${first}${others.map((phrase) => markup` · <span class="nowrap">${phrase}</span>`)}`;
}

export function renderItemName(
  item: CargoItem,
  { t, formatter }: ReportContext,
  color?: string,
): Html {
  const handling =
    item.noTopLoad && markup` <span class="nowrap">· ${t('report.noTopLoad')}</span>`;
  const swatch = color && markup`<span class="swatch" style="background: ${color}"></span>`;
  return markup`${swatch}<b>${item.name}</b><br><span class="muted">${describeUnit(item, formatter)}${handling}</span>`;
}
