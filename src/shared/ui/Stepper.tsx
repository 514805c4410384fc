import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { NumberRange } from '../units/units';

type Props = {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, range, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        variant="filled"
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <Text isTabular weight="semibold" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="filled"
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
