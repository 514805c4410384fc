import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deletePlan,
  loadPlanDocument,
  MAX_PLAN_NAME_LENGTH,
  savePlanAs,
  type PlanDocument,
  type PlanEntry,
} from '../../entities/plan';
import { duplicatePlan } from '../../features/reuse-plan/model/duplicatePlan';
import { restorePlan } from '../../features/reuse-plan/model/restorePlan';
import { routes } from '../../shared/navigation/routes';
import {
  MenuSheet,
  NameDialog,
  useDialog,
  useSingleFlight,
  useToast,
  useWriteGuard,
} from '../../shared/ui';
import { useStoreDispatch } from '../../store/hooks';
import { useFleet } from '../../store/useFleet';

type Props = { plan: PlanEntry; isOpen: boolean; onClose: () => void };

export function PlanMenu({ plan, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const fleet = useFleet();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const { askConfirmation, showMessage } = useDialog();
  const [isRenaming, setIsRenaming] = useState(false);

  const [writeFromDocument] = useSingleFlight(
    async (write: (document: PlanDocument) => Promise<void>) => {
      const document = await dispatch(loadPlanDocument(plan.id)).catch(() => null);
      if (document) await guardWrite(write(document));
      else
        showMessage({ title: t('plans.unreadable.title'), message: t('plans.unreadable.message') });
    },
  );

  async function restoreToFolder(document: PlanDocument) {
    const folder = await dispatch(restorePlan(document, fleet));
    showToast(t('plans.restored'));
    router.push(routes.folder(folder.id));
  }

  async function addCopy(document: PlanDocument) {
    await dispatch(duplicatePlan(document, t('plans.copySuffix')));
    showToast(t('plans.duplicated'));
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('plans.deleteTitle', { name: plan.name }),
      message: t('plans.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await guardWrite(dispatch(deletePlan(plan.id))))) {
      showToast(t('plans.deleted'));
    }
  }

  return (
    <>
      <MenuSheet
        title={plan.name}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          {
            title: t('plans.view'),
            icon: Rotate3d,
            onPress: () => router.navigate(routes.viewer(plan.id)),
          },
          {
            title: t('plans.export'),
            icon: Share,
            onPress: () => router.navigate(routes.exportPlan(plan.id)),
          },
          {
            title: t('plans.restore'),
            subtitle: t('plans.restoreHint'),
            icon: FolderInput,
            onPress: () => writeFromDocument(restoreToFolder),
          },
          { title: t('common.rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
          { title: t('common.duplicate'), icon: Copy, onPress: () => writeFromDocument(addCopy) },
          { title: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
      {isRenaming && (
        <NameDialog
          title={t('plans.renameTitle')}
          submitLabel={t('common.save')}
          initialName={plan.name}
          maxLength={MAX_PLAN_NAME_LENGTH}
          onSubmit={(name) => dispatch(savePlanAs(plan.id, name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
