import { useTranslation } from 'react-i18next';

import { getLegName, getWorstAxleLevel, type Leg } from '../../entities/plan';
import { AXLE_LEVEL_TONES } from '../../entities/plan/ui/statusTones';
import { FilterPills, type Tone } from '../../shared/ui';

/** Undefined for a leg without a warning. */
function getLegTone(leg: Leg): Tone | undefined {
  const level = getWorstAxleLevel(leg.axleLoads);
  if (level !== 'ok') return AXLE_LEVEL_TONES[level];
  return leg.isOffCenterLaterally || leg.isOffCenterLengthwise ? 'warning' : undefined;
}

type Props = { legs: Leg[]; legIndex: number; onChange: (legIndex: number) => void };

export function LegSelector({ legs, legIndex, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <FilterPills
      label={t('planResult.vehicle.legs')}
      options={legs.map((leg, index) => ({
        value: index,
        label: getLegName(leg, t),
        tone: getLegTone(leg),
      }))}
      value={legIndex}
      onChange={onChange}
    />
  );
}
