import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getLocale, selectSettings } from '../entities/settings';
import { createTranslator } from '../shared/i18n/translator';
import { useServices } from '../shared/services/ServicesContext';
import { createFormatter } from '../shared/units/formatter';
import { FormatterContext } from '../shared/units/FormatterContext';
import { useStoreSelector } from '../store/hooks';

/** Provides translations and formatting that follow the settings. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const settings = useStoreSelector(selectSettings);
  const locale = getLocale(settings, useServices().deviceLocale);
  const { lengthUnit, weightUnit } = settings;
  const translator = useMemo(() => createTranslator(locale), [locale]);
  const formatter = useMemo(
    () => createFormatter({ locale, lengthUnit, weightUnit }),
    [locale, lengthUnit, weightUnit],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
