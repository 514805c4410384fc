import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StopBadge } from './StopBadge';
import { StopNameDialog } from './StopNameDialog';
import {
  Divider,
  ListRow,
  RadioRow,
  SelectField,
  Sheet,
  type SheetProps,
} from '../../../shared/ui';
import { getStopName } from '../model/cargoLabels';
import { CARGO_RANGES, type CargoDraft, type StopNames } from '../model/cargoSchema';
import { getLastStop, type StopChoice } from '../model/stops';

type ChoiceProps = {
  folderItems: readonly CargoDraft[];
  stopNames: StopNames;
  onChange: (choice: StopChoice) => void;
};

type SheetChoiceProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> &
  ChoiceProps & { stop?: number };

/** Lists a folder's stops, and can add and name one. */
export function StopPickerSheet(props: SheetChoiceProps) {
  const { folderItems, stopNames, stop: selectedStop, onChange, ...sheetProps } = props;
  const { t } = useTranslation();
  const [stopToName, setStopToName] = useState<number | null>(null);
  const lastStop = Math.max(getLastStop(folderItems, stopNames), selectedStop ?? 1);
  const stops = Array.from({ length: lastStop }, (_, index) => index + 1);

  function selectStop(stop: number) {
    sheetProps.onClose();
    onChange({ stop, stopNames });
  }

  function askForName(stop: number) {
    sheetProps.onClose();
    setStopToName(stop);
  }

  return (
    <>
      <Sheet layout="rows" {...sheetProps}>
        {stops.map((stop) => (
          <RadioRow
            key={stop}
            leading={<StopBadge stop={stop} />}
            title={getStopName(stopNames, stop, t)}
            subtitle={stop === 1 ? t('cargo.stop.doorHint') : undefined}
            isSelected={stop === selectedStop}
            onPress={() => selectStop(stop)}
          />
        ))}
        <Divider />
        {lastStop < CARGO_RANGES.stop.max && (
          <ListRow
            icon={Plus}
            title={t('cargo.stop.create')}
            onPress={() => askForName(lastStop + 1)}
          />
        )}
        {selectedStop !== undefined && (
          <ListRow
            icon={Pencil}
            title={t('cargo.stop.rename', { name: getStopName(stopNames, selectedStop, t) })}
            onPress={() => askForName(selectedStop)}
          />
        )}
      </Sheet>
      {stopToName !== null && (
        <StopNameDialog
          stop={stopToName}
          stopNames={stopNames}
          onSubmit={(nextNames) => onChange({ stop: stopToName, stopNames: nextNames })}
          onClose={() => setStopToName(null)}
        />
      )}
    </>
  );
}

export function StopField(props: ChoiceProps & { stop: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('cargo.stop.label')}
        value={getStopName(props.stopNames, props.stop, t)}
        leading={<StopBadge stop={props.stop} size="small" />}
        onPress={() => setIsOpen(true)}
      />
      <StopPickerSheet
        {...props}
        title={t('cargo.stop.label')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
