import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Flex';
import { createRequiredContext } from '../react/createRequiredContext';

type Message = { title: string; message: string };

type Question = Message & { confirmLabel: string; cancelLabel?: string; isDestructive?: boolean };

type Dialogs = {
  /** Resolves to true when the user confirms. */
  askConfirmation(question: Question): Promise<boolean>;
  showMessage(message: Message): void;
};

type Request = Message & Partial<Question> & { resolve?: (isConfirmed: boolean) => void };

const [DialogContext, useDialog] = createRequiredContext<Dialogs>('Dialog');

export { useDialog };

/** Shows requested dialogs one after the other. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<Request[]>([]);
  const dialogs = useMemo((): Dialogs => {
    function enqueueRequest(request: Request) {
      Keyboard.dismiss();
      setRequests((queue) => [...queue, request]);
    }
    return {
      askConfirmation: (question) =>
        new Promise((resolve) => enqueueRequest({ ...question, resolve })),
      showMessage: enqueueRequest,
    };
  }, []);
  const request = requests.at(0);

  function answerRequest(isConfirmed: boolean) {
    request?.resolve?.(isConfirmed);
    setRequests((queue) => queue.filter((queued) => queued !== request));
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onRequestClose={() => answerRequest(false)}
        >
          <Column gap="sm">
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel ?? t('common.ok')}
              onPress={() => answerRequest(true)}
            />
            {request.resolve && (
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => answerRequest(false)}
              />
            )}
          </Column>
        </Dialog>
      )}
    </DialogContext>
  );
}
