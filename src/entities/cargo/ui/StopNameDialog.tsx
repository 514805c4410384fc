import { useTranslation } from 'react-i18next';

import { NameDialog } from '../../../shared/ui';
import { MAX_STOP_NAME_LENGTH, type StopNames } from '../model/cargoSchema';
import { setStopName, type StopChoice } from '../model/stops';

type Props = StopChoice & {
  onSubmit: (stopNames: StopNames) => Promise<unknown> | void;
  onClose: () => void;
};

export function StopNameDialog({ stop, stopNames, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <NameDialog
      isOptional
      title={t('cargo.stop.nameTitle', { stop })}
      submitLabel={t('common.save')}
      maxLength={MAX_STOP_NAME_LENGTH}
      initialName={stopNames[stop]}
      placeholder={t('common.stopNumber', { stop })}
      onSubmit={async (name) => onSubmit(setStopName(stopNames, stop, name))}
      onClose={onClose}
    />
  );
}
