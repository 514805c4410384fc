import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  MAX_PLAN_NAME_LENGTH,
  savePlanAs,
  selectPlanEntry,
  type PlanDocument,
} from '../../entities/plan';
import { routes } from '../../shared/navigation/routes';
import { Button, NameDialog, Row, useIsNarrow, useToast } from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';

/** The bottom bar: Save, which renames a plan that is already saved, and View in 3D. */
export function ResultActions({ document: { plan } }: { document: PlanDocument }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const hasIcons = !useIsNarrow();
  const isSaved = useStoreSelector((state) => selectPlanEntry(state, plan.id)?.isSaved);
  const [dialogTitle, setDialogTitle] = useState<string | null>(null);
  const saveIcon = isSaved ? BookmarkCheck : Bookmark;

  async function savePlan(name: string) {
    await dispatch(savePlanAs(plan.id, name));
    showToast(t('planResult.save.confirmation'));
  }

  return (
    <Row isWrapping align="stretch">
      <Button
        variant="secondary"
        icon={hasIcons ? saveIcon : undefined}
        label={t(isSaved ? 'planResult.save.saved' : 'common.save')}
        onPress={() =>
          setDialogTitle(t(isSaved ? 'planResult.save.renameTitle' : 'planResult.save.title'))
        }
        style={styles.secondary}
      />
      <Button
        icon={hasIcons ? Rotate3d : undefined}
        label={t('planResult.viewIn3d')}
        onPress={() => router.navigate(routes.viewer(plan.id))}
        style={styles.primary}
      />
      {dialogTitle !== null && (
        <NameDialog
          title={dialogTitle}
          submitLabel={t('common.save')}
          initialName={plan.name}
          maxLength={MAX_PLAN_NAME_LENGTH}
          onSubmit={savePlan}
          onClose={() => setDialogTitle(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 3 } });
