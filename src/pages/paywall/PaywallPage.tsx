import { useLocalSearchParams, useNavigation } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { selectIsPro } from '../../entities/entitlement';
import { usePurchase } from '../../features/purchase-pro/model/usePurchase';
import { PurchaseActions } from '../../features/purchase-pro/ui/PurchaseActions';
import { goBack } from '../../shared/navigation/goBack';
import type { PaywallReason } from '../../shared/navigation/routes';
import { ThemeScope } from '../../shared/theme';
import {
  Button,
  Column,
  IconTile,
  Illustration,
  Row,
  Screen,
  Text,
  useToast,
} from '../../shared/ui';
import { useStoreSelector } from '../../store/hooks';

const BENEFITS = [
  { key: 'calculations', icon: InfinityIcon },
  { key: 'reports', icon: FileText },
  { key: 'ar', icon: Scan },
] as const;

const ILLUSTRATION_HEIGHT_RATIO = 0.22;

export function PaywallPage() {
  const { t } = useTranslation();
  const { reason = 'upgrade' } = useLocalSearchParams<{ reason?: PaywallReason }>();
  const navigation = useNavigation();
  const showToast = useToast();
  const { height } = useWindowDimensions();
  const isPro = useStoreSelector(selectIsPro);
  const purchase = usePurchase((action) => {
    showToast(t(action === 'buy' ? 'purchase.purchased' : 'purchase.restored'));
    if (navigation.isFocused()) goBack();
  });

  return (
    <ThemeScope scheme="dark">
      <Screen
        title=""
        navigation="close"
        footer={
          isPro ? (
            <Button label={t('common.done')} onPress={goBack} />
          ) : (
            <PurchaseActions purchase={purchase} />
          )
        }
      >
        <Illustration name="plans" height={height * ILLUSTRATION_HEIGHT_RATIO} />
        <Column gap="sm">
          <Text variant="display" role="heading">
            {isPro
              ? t('purchase.alreadyProHeadline')
              : `${t('purchase.headline')}\n${t('purchase.subheadline')}`}
          </Text>
          <Text color="textSecondary">
            {isPro ? t('purchase.alreadyPro') : t(`purchase.reason.${reason}`)}
          </Text>
        </Column>
        <Column gap="lg">
          {BENEFITS.map(({ key, icon }) => (
            <Row key={key} gap="lg" accessible>
              <IconTile icon={icon} />
              <Column isFlexible>
                <Text weight="semibold">{t(`purchase.benefits.${key}.title`)}</Text>
                <Text variant="detail" color="textSecondary">
                  {t(`purchase.benefits.${key}.detail`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Screen>
    </ThemeScope>
  );
}
