import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsSchema } from '../../entities/settings';
import { FormDialog, NumberField } from '../../shared/ui';
import { BULGE_RANGE_MM } from '../../shared/units/units';

type Props = {
  initialBulgeMm: number;
  onSubmit: (bulgeMm: number) => Promise<void>;
  onClose: () => void;
};

export function BulgeDialog({ initialBulgeMm, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [bulgeMm, setBulgeMm] = useState<number | null>(initialBulgeMm);
  const { data: validBulgeMm } = settingsSchema.shape.defaultBulgeMm.safeParse(bulgeMm);

  async function submitBulge() {
    if (validBulgeMm === undefined) return false;
    await onSubmit(validBulgeMm);
    return true;
  }

  return (
    <FormDialog
      title={t('settings.bulge')}
      message={t('settings.bulgeHint')}
      submitLabel={t('common.save')}
      onSubmit={submitBulge}
      onClose={onClose}
      renderField={(fieldProps) => (
        <NumberField
          {...fieldProps}
          isLabelHidden
          label={t('settings.bulge')}
          quantity="length"
          value={bulgeMm}
          onChange={setBulgeMm}
          violatedRange={validBulgeMm === undefined ? BULGE_RANGE_MM : undefined}
        />
      )}
    />
  );
}
