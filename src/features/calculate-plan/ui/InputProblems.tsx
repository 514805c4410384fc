import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeUnit } from '../../../entities/cargo';
import { StopBadge } from '../../../entities/cargo/ui/StopBadge';
import { MAX_PLAN_UNIT_COUNT } from '../../../entities/plan';
import { routes } from '../../../shared/navigation/routes';
import { Banner, Button, Column, ListCard, ListRow } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import type { InputCheck } from '../model/checkPlanInput';
import type { PlanInput } from '../model/planInput';

/** The next ones move up as these are corrected. */
const MAX_LISTED_ITEM_COUNT = 5;

function UnfitItems({ check: { blocker, unfitItems } }: { check: InputCheck }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const unlistedCount = unfitItems.length - MAX_LISTED_ITEM_COUNT;
  return (
    <Column gap="sm">
      <Banner
        tone={blocker ? 'danger' : 'warning'}
        title={t('planSetup.unfit.title', { count: unfitItems.length })}
        message={t(blocker ? 'planSetup.unfit.allMessage' : 'planSetup.unfit.someMessage')}
      />
      <ListCard>
        {unfitItems.slice(0, MAX_LISTED_ITEM_COUNT).map(({ item, reason }) => (
          <ListRow
            key={item.id}
            hasChevron
            leading={<StopBadge stop={item.stop} />}
            title={item.name}
            subtitle={`${describeUnit(item, formatter)}\n${t(`plan.unplaced.${reason}`)}`}
            onPress={() => router.navigate(routes.itemEditor({ itemId: item.id }))}
          />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={t('planSetup.unfit.more', { count: unlistedCount })} />
        )}
      </ListCard>
    </Column>
  );
}

/** What stands in the way of a complete plan, and what to do about it. */
export function InputProblems({ input, check }: { input: PlanInput; check: InputCheck }) {
  const { t } = useTranslation();

  if (check.blocker === 'too-many-units') {
    return (
      <Column gap="sm">
        <Banner
          tone="danger"
          title={t('planSetup.tooManyUnits.title', { unitCount: check.unitCount })}
          message={t('planSetup.tooManyUnits.message', {
            maxCount: MAX_PLAN_UNIT_COUNT,
            excessCount: check.unitCount - MAX_PLAN_UNIT_COUNT,
          })}
        />
        <Button
          variant="secondary"
          label={t('planSetup.editCargo')}
          onPress={() => router.dismissTo(routes.folder(input.folder.id))}
        />
      </Column>
    );
  }
  if (check.blocker === 'no-vehicles' && input.mode === 'recommend') {
    return (
      <Column gap="sm">
        <Banner
          tone="warning"
          title={t(`planSetup.noVehicles.${input.category}`)}
          message={t('planSetup.noVehicles.message')}
        />
        <Button
          variant="secondary"
          label={t('planSetup.vehicles.addOwn')}
          onPress={() => router.navigate(routes.vehicleEditor())}
        />
      </Column>
    );
  }
  return check.unfitItems.length > 0 ? <UnfitItems check={check} /> : null;
}
