import { markup, type Html } from './html';
import { PAGE_MARGIN_PT, type PageSize } from './reportContext';
import { palettes } from '../../../../shared/theme/colors';

/** Paper is white in every color scheme. */
export const colors = palettes.light;

export function renderStyles({ width, height }: PageSize): Html {
  return markup`<style>
    @page {
      size: ${width}pt ${height}pt;
      margin: ${PAGE_MARGIN_PT}pt;
      @bottom-right { content: counter(page) " / " counter(pages); font: 9px sans-serif; color: ${colors.textSecondary}; }
    }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0 2px; color: ${colors.text}; font: 11px/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; -webkit-text-size-adjust: none; overflow-wrap: break-word; }
    h1, h2, h3, p { margin: 0; }
    h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.4px; }
    h2 { font-size: 18px; line-height: 1.25; }
    h3 { margin: 18px 0 6px; font-size: 13px; break-after: avoid; }
    img, svg { display: block; }
    .page { break-before: page; }
    .unbroken, tr { break-inside: avoid; }
    .muted { color: ${colors.textSecondary}; font-weight: normal; }
    .note { margin-top: 6px; font-size: 10px; color: ${colors.textSecondary}; break-before: avoid; }
    .row { display: flex; align-items: center; gap: 12px; }
    .grow { flex: 1; min-width: 0; }

    header { padding-bottom: 10px; border-bottom: 2px solid ${colors.text}; break-inside: avoid; break-after: avoid; }
    .eyebrow { display: flex; justify-content: space-between; gap: 16px; margin-bottom: 4px; }
    .eyebrow b { flex: none; color: ${colors.accent}; font-size: 10px; letter-spacing: 1px; text-transform: uppercase; }
    .eyebrow span { min-width: 0; text-align: right; }
    .continuation { margin-top: 32px; }

    .figures { display: flex; gap: 8px; margin-top: 14px; }
    .figures div { flex: 1 1 auto; padding: 9px 12px; border-radius: 8px; background: ${colors.surfaceSubtle}; }
    .figures b { display: block; font-size: 17px; white-space: nowrap; }
    .cover { width: 78%; margin: 12px auto 0; }
    .overview { width: 60%; margin: 8px 0; }
    .gauges { display: grid; gap: 10px; }
    .gauges svg { flex: none; }
    .gauges b { font-size: 15px; }
    .stop { margin-top: 14px; }
    .stop > .row { margin-bottom: 4px; break-inside: avoid; break-after: avoid; }
    .stop h3 { margin: 0; }
    .stop img { width: 42%; }

    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 4px 6px; border-bottom: 1px solid ${colors.border}; text-align: left; }
    th { border-color: ${colors.textSecondary}; color: ${colors.textSecondary}; font-size: 10px; font-weight: 600; vertical-align: bottom; }
    th:first-child, td:first-child { padding-left: 0; }
    th:last-child, td:last-child { padding-right: 0; }
    .nowrap { white-space: nowrap; }
    .name { overflow-wrap: anywhere; }
    .number { text-align: right; font-variant-numeric: tabular-nums; }
    td.number { white-space: nowrap; }

    .badge { display: inline-block; flex: none; width: 20px; height: 20px; border-radius: 10px; font-size: 11px; font-weight: bold; line-height: 20px; text-align: center; }
    td .badge { width: 16px; height: 16px; margin: -2px 0; font-size: 9px; line-height: 16px; }
    .swatch { display: inline-block; width: 8px; height: 8px; margin-right: 5px; border-radius: 2px; }
    .tick { display: block; width: 14px; height: 14px; margin-left: auto; border: 1.5px solid ${colors.text}; border-radius: 3px; }
    .alert { margin-top: 4px; padding: 5px 10px; border-radius: 6px; background: ${colors.surfaceSubtle}; break-inside: avoid; }
    .warning { color: ${colors.warning}; }
    .danger { color: ${colors.danger}; font-weight: bold; }
    .alert.warning { background: ${colors.warningSurface}; }
    .alert.danger { border: 1px solid; background: ${colors.dangerSurface}; }
  </style>`;
}
