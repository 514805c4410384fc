import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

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

function ModeCard(props: { mode: Mode; isSelected: boolean; onPress: () => void }) {
  const { mode, isSelected, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const title = t(`planSetup.mode.${mode}.title`);
  const detail = t(`planSetup.mode.${mode}.detail`);
  return (
    <Touchable
      role="radio"
      label={`${title}, ${detail}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyles.card, styles.modeCard, isSelected && styles.selectedCard]}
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
  );
}

/** Recommend with its category, or vehicles with counts. Each change is stored with the folder. */
export function VehicleChoiceSection({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const choice = useStoreSelector((state) => selectVehicleChoice(state, folderId));

  function changeChoice(changes: Partial<VehicleChoice>) {
    void guardWrite(dispatch(saveVehicleChoice(folderId, { ...choice, ...changes })));
  }

  return (
    <Section title={t('planSetup.vehicles.title')}>
      <Column role="radiogroup" aria-label={t('planSetup.vehicles.title')} gap="sm">
        {(['recommend', 'selected'] as const).map((mode) => (
          <ModeCard
            key={mode}
            mode={mode}
            isSelected={choice.mode === mode}
            onPress={() => changeChoice({ mode })}
          />
        ))}
      </Column>
      {choice.mode === 'recommend' ? (
        <SegmentedControl
          label={t('planSetup.category.label')}
          options={VEHICLE_CATEGORIES.map((category) => ({
            value: category,
            label: t(`planSetup.category.${category}`),
          }))}
          value={choice.category}
          onChange={(category) => changeChoice({ category })}
        />
      ) : (
        <VehicleCountList choice={choice} onChange={changeChoice} />
      )}
    </Section>
  );
}

const useStyles = defineStyles((colors) => ({
  modeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selectedCard: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accentFill,
    // Doubles the border without moving the content.
    boxShadow: `0 0 0 1px ${colors.accentFill}`,
  },
}));
