import { useTranslation } from 'react-i18next';

import { useServices } from '../../shared/services/ServicesContext';
import { PickerSheet } from '../../shared/ui';

// prettier-ignore
const COMMON_CURRENCIES = [
  'EUR', 'USD', 'GBP', 'CHF', 'AED', 'ARS', 'AUD', 'BRL', 'CAD', 'CLP', 'CNY', 'COP', 'CZK',
  'DKK', 'HUF', 'INR', 'JPY', 'MXN', 'NOK', 'NZD', 'PEN', 'PLN', 'RON', 'SEK', 'TRY', 'ZAR',
];

type Props = {
  isOpen: boolean;
  currency: string;
  onChange: (currency: string) => void;
  onClose: () => void;
};

export function CurrencySheet({ currency, ...props }: Props) {
  const { t } = useTranslation();
  const deviceCurrency = useServices().deviceLocale.currencyCode ?? currency;
  const currencies = [...new Set([deviceCurrency, ...COMMON_CURRENCIES, currency])];
  return (
    <PickerSheet
      {...props}
      title={t('settings.currency')}
      hint={t('settings.currencyHint')}
      value={currency}
      options={currencies.map((code) => ({ value: code, title: code }))}
    />
  );
}
