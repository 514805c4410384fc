import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VehicleCountList } from './VehicleCountList';
import {
  saveVehicleChoice,
  selectVehicleChoice,
  VEHICLE_CATEGORIES,
  type VehicleChoice,
} from '../../../entities/vehicle';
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
  useWriteGuard,
} from '../../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';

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

/** Recommend with its category, or vehicles with counts. Each change is stored with the folder. */
export function VehicleChoiceSection({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const storedChoice = useStoreSelector((state) => selectVehicleChoice(state, folderId));
  // A tap on a stepper builds on the previous one, even if that is still being written.
  const [choice, setOptimisticChoice] = useOptimistic(storedChoice);

  function changeChoice(changes: Partial<VehicleChoice>) {
    const changedChoice = { ...choice, ...changes };
    startTransition(async () => {
      setOptimisticChoice(changedChoice);
      await guardWrite(dispatch(saveVehicleChoice(folderId, changedChoice)));
    });
  }

  const modeProps = { selectedMode: choice.mode, onSelect: (mode: Mode) => changeChoice({ mode }) };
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
            onChange={(category) => changeChoice({ category })}
          />
        </View>
      </ModeCard>
      <ModeCard mode="selected" {...modeProps}>
        <VehicleCountList choice={choice} onChange={changeChoice} />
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
