import { renderManifestSection, renderUnloadingSection } from './checklistSections';
import { markup, renderEach } from './html';
import type { ReportContext } from './reportContext';
import { renderStyles } from './reportStyles';
import { renderSummarySection } from './summarySection';
import { renderVehicleSection } from './vehicleSection';
import { getLoads, getPlanWarnings } from '../../../../entities/plan';
import { groupBy } from '../../../../shared/collections/collections';

/** A static document without scripts or links. Each vehicle's pages are consecutive. */
export async function createReportHtml(context: ReportContext): Promise<string> {
  const { document, formatter, pageSize } = context;
  const warningsByLoadIndex = groupBy(getPlanWarnings(document), ({ loadIndex }) => loadIndex);
  const summary = await renderSummarySection(context);
  const loadSections = await renderEach(
    getLoads(document),
    async (load) => markup`
      ${await renderVehicleSection(load, warningsByLoadIndex.get(load.index) ?? [], context)}
      ${await renderManifestSection(load, context)}
      ${await renderUnloadingSection(load, context)}`,
  );
  return markup`<!doctype html>
    <html lang="${formatter.locale}">
      <head>
        <meta charset="utf-8">
        <title>${document.plan.name}</title>
        ${renderStyles(pageSize)}
      </head>
      <body>${summary}${loadSections}</body>
    </html>`.markup;
}
