import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Flex';
import { TextField } from './TextField';
import { useSingleFlight } from './useSingleFlight';

type Props = {
  title: string;
  submitLabel: string;
  maxLength: number;
  initialName?: string;
  placeholder?: string;
  /** Accepts an empty name. */
  isOptional?: boolean;
  /** Receives the trimmed name. If it rejects, the dialog stays open with the text and says so. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for a name. Open while it is mounted. */
export function NameDialog(props: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(props.initialName ?? '');
  const [error, setError] = useState<string>();

  const [submitName] = useSingleFlight(async () => {
    if (name.trim() === '' && !props.isOptional) return setError(t('common.field.nameRequired'));
    try {
      await props.onSubmit(name.trim());
      props.onClose();
    } catch {
      setError(`${t('common.writeFailed.title')}. ${t('common.writeFailed.message')}`);
    }
  });

  return (
    <Dialog title={props.title} onRequestClose={props.onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        value={name}
        error={error}
        maxLength={props.maxLength}
        placeholder={props.placeholder}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={() => submitName()}
      />
      <Row gap="md" align="stretch">
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={props.onClose} />
        <Button flex={1} label={props.submitLabel} onPress={submitName} />
      </Row>
    </Dialog>
  );
}
