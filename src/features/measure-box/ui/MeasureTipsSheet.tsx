import { openURL } from 'expo-linking';
import BoxIcon from 'lucide-react-native/icons/box';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/services/ServicesContext';
import { Button, Column, IconTile, Row, Sheet, Text } from '../../../shared/ui';

const TIPS = [
  { name: 'place', icon: BoxIcon },
  { name: 'aim', icon: Rotate3d },
  { name: 'corners', icon: Crosshair },
  { name: 'accuracy', icon: Ruler },
] as const;

const GOOGLE_LINKS = [
  { name: 'privacyPolicy', url: 'https://policies.google.com/privacy' },
  { name: 'terms', url: 'https://policies.google.com/terms' },
] as const;

/** Google requires this notice in every app that uses ARCore. */
function ArCoreNotice() {
  const { t } = useTranslation();
  return (
    <Column>
      <Text variant="caption" color="textSecondary">
        {t('capture.measure.arCore.notice')}
      </Text>
      <Row isWrapping justify="center">
        {GOOGLE_LINKS.map(({ name, url }) => (
          <Button
            key={name}
            variant="ghost"
            size="compact"
            label={t(`capture.measure.arCore.${name}`)}
            onPress={() => openURL(url)}
          />
        ))}
      </Row>
    </Column>
  );
}

type Props = { isOpen: boolean; onClose: () => void; onEnterManually: () => void };

export function MeasureTipsSheet({ isOpen, onClose, onEnterManually }: Props) {
  const { t } = useTranslation();
  const { provider } = useServices().arMeasure;

  function handleManualEntry() {
    onClose();
    onEnterManually();
  }

  return (
    <Sheet title={t('capture.measure.tips.title')} isOpen={isOpen} onClose={onClose}>
      {TIPS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} size={44} />
          <Text variant="detail">{t(`capture.measure.tips.${name}`)}</Text>
        </Row>
      ))}
      <Button variant="secondary" label={t('capture.enterManually')} onPress={handleManualEntry} />
      {provider === 'arcore' && <ArCoreNotice />}
    </Sheet>
  );
}
