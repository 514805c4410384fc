import { markup, renderEach, type Html } from './html';

export type Column<Row> = {
  title: Html | string;
  /** `name` breaks anywhere, for the user's own text; `number` aligns right. */
  kind?: 'name' | 'number';
  /** Lines the column up with that of other tables. */
  widthPercent?: number;
  renderCell: (row: Row) => Html | string;
};

/** Columns that are `false` are left out. */
export async function renderTable<Row>(
  rows: readonly Row[],
  optionalColumns: (Column<Row> | false)[],
): Promise<Html> {
  const columns = optionalColumns.filter((column) => column !== false);
  const headings = columns.map(
    ({ title, kind, widthPercent }) =>
      markup`<th class="${kind}" style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}">${title}</th>`,
  );
  const body = await renderEach(
    rows,
    (row) =>
      markup`<tr>${columns.map(({ kind, renderCell }) => markup`<td class="${kind}">${renderCell(row)}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${body}</tbody></table>`;
}
