import type { LabelContext, PlanDocument } from '../../../../entities/plan';

/** Points. */
export type PageSize = { width: number; height: number };

export type ReportContext = LabelContext & {
  document: PlanDocument;
  /** Data URIs by the keys of `listPictures`. */
  pictures: ReadonlyMap<string, string>;
  includesCosts: boolean;
  pageSize: PageSize;
};

export const PAGE_MARGIN_PT = 38;

const A4: PageSize = { width: 595, height: 842 };
const LETTER: PageSize = { width: 612, height: 792 };
/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return LETTER_REGION_CODES.some((code) => code === regionCode) ? LETTER : A4;
}
