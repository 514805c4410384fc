import { readOutcomes } from './outcomeStorage';
import { PAGE_LINES, TITLE_LINES } from './standInPage';
import type { OcrReader } from '../../modules/ocr-reader/src/types';

const READ_DELAY_MS = 700;
const SLOW_READ_DELAY_MS = 20_000;

/** Returns the word boxes of the drawn page, from which the app's own code rebuilds the table. */
export const standInOcrReader: OcrReader = {
  async read() {
    const { documentScan } = await readOutcomes();
    const delayMs = documentScan === 'slow' ? SLOW_READ_DELAY_MS : READ_DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (documentScan === 'failed') throw new Error('the dev panel chose documentScan=failed');
    return documentScan === 'no-table' ? TITLE_LINES : PAGE_LINES;
  },
};
