import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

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
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = name.trim() !== '' || props.isOptional === true;

  async function submitName() {
    setHasSubmitted(true);
    if (isValid) await props.onSubmit(name.trim());
    return isValid;
  }

  return (
    <FormDialog
      title={props.title}
      submitLabel={props.submitLabel}
      onSubmit={submitName}
      onClose={props.onClose}
      renderField={(fieldProps) => (
        <TextField
          {...fieldProps}
          label={t('common.name')}
          value={name}
          error={hasSubmitted && !isValid ? t('common.field.nameRequired') : undefined}
          maxLength={props.maxLength}
          placeholder={props.placeholder}
          onChangeText={setName}
        />
      )}
    />
  );
}
