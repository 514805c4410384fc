import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VehicleCountList } from './VehicleCountList';
import { VEHICLE_CATEGORIES, type VehicleChoice } from '../../../entities/vehicle';
import { defineStyles, spacing } from '../../../shared/theme';
import {
  Column,
  Icon,
  Section,
  SegmentedControl,
  SelectionMark,
  Text,
  Touchable,
  useCardStyles,
} from '../../../shared/ui';

type Mode = VehicleChoice['mode'];

const MODE_ICONS: Record<Mode, LucideIcon> = { recommend: Sparkles, selected: Truck };

type ModeCardProps = {
  mode: Mode;
  selectedMode: Mode;
  onSelect: (mode: Mode) => void;
  /** The mode's options, shown while it is selected. */
  children: ReactNode;
};

function ModeCard({ mode, selectedMode, onSelect, children }: ModeCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const isSelected = mode === selectedMode;
  const title = t(`planSetup.mode.${mode}.title`);
  const detail = t(`planSetup.mode.${mode}.detail`);
  return (
    <View style={[cardStyles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        label={`${title}, ${detail}`}
        aria-checked={isSelected}
        onPress={() => onSelect(mode)}
        style={[styles.header, isSelected && styles.selectedHeader]}
      >
        <Icon icon={MODE_ICONS[mode]} color={isSelected ? 'accent' : 'textSecondary'} size={24} />
        <Column isFlexible>
          <Text weight="semibold">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        </Column>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
      {isSelected && children}
    </View>
  );
}

type Props = { choice: VehicleChoice; onChange: (changes: Partial<VehicleChoice>) => void };

/** Recommend with its category, or vehicles with counts. */
export function VehicleChoiceSection({ choice, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const modeProps = { selectedMode: choice.mode, onSelect: (mode: Mode) => onChange({ mode }) };
  return (
    <Section title={t('planSetup.vehicles.title')}>
      <ModeCard mode="recommend" {...modeProps}>
        <View style={styles.category}>
          <SegmentedControl
            label={t('planSetup.category.label')}
            options={VEHICLE_CATEGORIES.map((category) => ({
              value: category,
              label: t(`planSetup.category.${category}`),
            }))}
            value={choice.category}
            onChange={(category) => onChange({ category })}
          />
        </View>
      </ModeCard>
      <ModeCard mode="selected" {...modeProps}>
        <VehicleCountList choice={choice} onChange={onChange} />
      </ModeCard>
    </Section>
  );
}

const useStyles = defineStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selectedHeader: { backgroundColor: colors.accentSurface },
  selectedCard: { borderColor: colors.accentFill, borderWidth: 1.5 },
  category: { padding: spacing.sm },
}));
