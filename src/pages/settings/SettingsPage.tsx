import Constants from 'expo-constants';
import Box from 'lucide-react-native/icons/box';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BulgeDialog } from './BulgeDialog';
import { CurrencySheet } from './CurrencySheet';
import { UnitsCard } from './UnitsCard';
import { selectSettings, updateSettings, type Settings } from '../../entities/settings';
import { LANGUAGES, type Language } from '../../shared/i18n/translator';
import { ListCard, ListRow, PickerSheet, Screen, Section, useWriteGuard } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { QuotaCard } from '../../widgets/quota-card/QuotaCard';

/** Each language in its own words, so that a user finds it whatever the app shows. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', es: 'Español' };

export function SettingsPage() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const settings = useStoreSelector(selectSettings);
  const [openEditor, setOpenEditor] = useState<'currency' | 'bulge' | 'language' | null>(null);
  const closeEditor = () => setOpenEditor(null);
  const changeSettings = (changes: Partial<Settings>) =>
    guardWrite(dispatch(updateSettings(changes)));
  const getLanguageName = (language: Language | null) =>
    language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage');

  return (
    <Screen navigation="tab" title={t('common.tabs.settings')}>
      <QuotaCard />
      <Section title={t('settings.units')}>
        <UnitsCard settings={settings} onChange={changeSettings} />
      </Section>
      <Section title={t('settings.planning')}>
        <ListCard>
          <ListRow
            hasChevron
            icon={Coins}
            title={t('settings.currency')}
            value={settings.currency}
            onPress={() => setOpenEditor('currency')}
          />
          <ListRow
            hasChevron
            icon={Box}
            title={t('settings.bulge')}
            value={formatter.formatLength(settings.defaultBulgeMm)}
            onPress={() => setOpenEditor('bulge')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.app')}>
        <ListCard>
          <ListRow
            hasChevron
            icon={Languages}
            title={t('settings.language')}
            value={getLanguageName(settings.language)}
            onPress={() => setOpenEditor('language')}
          />
          <ListRow
            icon={Info}
            title={t('settings.version')}
            value={Constants.expoConfig?.version}
          />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy')}
            subtitle={t('settings.privacyStatement')}
          />
        </ListCard>
      </Section>

      <CurrencySheet
        isOpen={openEditor === 'currency'}
        currency={settings.currency}
        onChange={(currency) => changeSettings({ currency })}
        onClose={closeEditor}
      />
      <PickerSheet
        isOpen={openEditor === 'language'}
        title={t('settings.language')}
        options={[null, ...LANGUAGES].map((value) => ({ value, title: getLanguageName(value) }))}
        value={settings.language}
        onChange={(language) => changeSettings({ language })}
        onClose={closeEditor}
      />
      {openEditor === 'bulge' && (
        <BulgeDialog
          initialBulgeMm={settings.defaultBulgeMm}
          onSubmit={(defaultBulgeMm) => dispatch(updateSettings({ defaultBulgeMm }))}
          onClose={closeEditor}
        />
      )}
    </Screen>
  );
}
