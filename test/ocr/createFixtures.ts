// Usage: npm run ocr:fixtures. Needs tesseract on PATH. See README.md.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { SAMPLE_PAGES, type SamplePage } from './samplePages';
import { findChromium } from '../../e2e/support/findChromium';
import type { OcrLine, OcrWord } from '../../modules/ocr-reader/src/types';
import { groupBy } from '../../src/shared/collections/collections';

const PIXEL_RATIO = 2.5;

function createHtml({ titles, rows, tableCss, transform }: SamplePage): string {
  const createCell = (text: string) =>
    `<td class="${/^\d/.test(text) ? 'number' : 'text'}">${text}</td>`;
  return `<style>table { border-collapse: collapse } p { font: bold 18px sans-serif } ${tableCss}</style>
    <main style="margin: 100px; width: fit-content; transform: ${transform}">
      ${titles.map((title) => `<p>${title}</p>`).join('')}
      <table>${rows.map((row) => `<tr>${row.map(createCell).join('')}</tr>`).join('')}</table>
    </main>`;
}

function recognizeLines(image: Buffer): OcrLine[] {
  const tsv = execFileSync('tesseract', ['stdin', 'stdout', '--psm', '6', 'tsv'], { input: image });
  const records = String(tsv)
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'))
    .filter((fields) => fields[11]?.trim());
  const lineRecords = groupBy(records, (fields) => fields.slice(2, 5).join());
  return [...lineRecords.values()].map((wordRecords) => ({
    words: wordRecords.map((fields) => {
      const [left, top, width, height] = fields.slice(6, 10).map(Number);
      return { text: fields[11], box: { left, top, width, height } };
    }),
  }));
}

/** Asks the browser which cell each word lies in, so that a misread letter is expected as it is. */
function listExpectedRows(page: Page, words: OcrWord[]): Promise<string[][]> {
  return page.evaluate(
    ([pageWords, pixelRatio]) => {
      const elements = pageWords.map(({ box }) =>
        document.elementFromPoint(
          (box.left + box.width / 2) / pixelRatio,
          (box.top + box.height / 2) / pixelRatio,
        ),
      );
      return [...document.querySelectorAll('tr')].map((row) =>
        [...row.cells].map((cell) =>
          pageWords
            .filter((_word, index) => elements[index] === cell)
            .map(({ text }) => text)
            .join(' '),
        ),
      );
    },
    [words, PIXEL_RATIO] as const,
  );
}

async function createFixtures(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 1150, height: 750 },
    deviceScaleFactor: PIXEL_RATIO,
  });
  for (const [name, samplePage] of Object.entries(SAMPLE_PAGES)) {
    await page.setContent(createHtml(samplePage));
    const lines = recognizeLines(await page.screenshot());
    const rows = await listExpectedRows(
      page,
      lines.flatMap(({ words }) => words),
    );
    const fixture = { titleCount: samplePage.titles.length, rows, lines };
    writeFileSync(path.join(__dirname, 'fixtures', `${name}.json`), `${JSON.stringify(fixture)}\n`);
  }
  await browser.close();
}

void createFixtures();
