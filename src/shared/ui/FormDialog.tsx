import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Flex';
import type { TextFieldProps } from './TextField';
import { useSingleFlight } from './useSingleFlight';

type FieldProps = Pick<
  TextFieldProps,
  'autoFocus' | 'selectTextOnFocus' | 'returnKeyType' | 'onSubmitEditing'
>;

type Props = {
  title: string;
  message?: string;
  submitLabel: string;
  renderField: (fieldProps: FieldProps) => ReactNode;
  /** Resolves to whether the input was valid. If it rejects, the dialog stays open and says so. */
  onSubmit: () => Promise<boolean>;
  onClose: () => void;
};

/** Asks for one value. Open while it is mounted. */
export function FormDialog({ title, message, submitLabel, renderField, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [submitForm] = useSingleFlight(async () => {
    try {
      if (await onSubmit()) onClose();
    } catch {
      setHasWriteFailed(true);
    }
  });

  return (
    <Dialog title={title} message={message} onRequestClose={onClose}>
      {renderField({
        autoFocus: true,
        selectTextOnFocus: true,
        returnKeyType: 'done',
        onSubmitEditing: () => submitForm(),
      })}
      {hasWriteFailed && (
        <Banner
          tone="danger"
          title={t('common.writeFailed.title')}
          message={t('common.writeFailed.message')}
        />
      )}
      <Row gap="md" align="stretch">
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button flex={1} label={submitLabel} onPress={submitForm} />
      </Row>
    </Dialog>
  );
}
