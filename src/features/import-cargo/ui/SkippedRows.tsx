import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Sheet } from '../../../shared/ui';
import type { SkippedRow } from '../model/rowKinds';

/** The sheet is not virtualized. */
const MAX_LISTED_ROW_COUNT = 50;
const MAX_TEXT_LENGTH = 160;

/** The number of rows that are not cargo, which opens their list. */
export function SkippedRows({ rows }: { rows: SkippedRow[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (rows.length === 0) return null;
  const title = t('importCargo.skipped.count', { count: rows.length });
  const filledRows = rows.filter(({ kind }) => kind !== 'empty');
  const listedRows = (rows.length > MAX_LISTED_ROW_COUNT ? filledRows : rows).slice(
    0,
    MAX_LISTED_ROW_COUNT,
  );
  return (
    <>
      <Button variant="ghost" size="compact" label={title} onPress={() => setIsOpen(true)} />
      <Sheet
        layout="rows"
        title={title}
        hint={t('importCargo.skipped.hint')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {listedRows.map(({ rowNumber, cells, kind }) => (
          <ListRow
            key={rowNumber}
            title={t('importCargo.row.title', { row: rowNumber })}
            subtitle={
              kind === 'empty'
                ? t('importCargo.skipped.empty')
                : cells.filter(Boolean).join(' · ').slice(0, MAX_TEXT_LENGTH)
            }
          />
        ))}
      </Sheet>
    </>
  );
}
