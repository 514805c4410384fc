import { useIsFocused, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import {
  loadPlanDocument,
  selectCachedPlanDocument,
  selectPlanEntry,
  type PlanDocument,
} from '../../entities/plan';
import { goBack } from '../../shared/navigation/goBack';
import { Button, EmptyState, LoadingState, Screen } from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { MissingScreen } from '../missing-screen/MissingScreen';

/** Renders `page` with the plan of the route's `planId`, once it is read. */
export function PlanRoute({ page: Page }: { page: ComponentType<{ document: PlanDocument }> }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const entry = useStoreSelector((state) => selectPlanEntry(state, planId));
  const document = useStoreSelector((state) => selectCachedPlanDocument(state, planId));
  const [isUnreadable, setIsUnreadable] = useState(false);
  // Only the focused screen loads, because the store caches one document.
  const needsDocument = isFocused && document === null;

  useEffect(() => {
    if (!needsDocument) return;
    dispatch(loadPlanDocument(planId)).then(
      (loadedDocument) => setIsUnreadable(loadedDocument === null),
      () => setIsUnreadable(true),
    );
  }, [dispatch, needsDocument, planId]);

  if (!entry) return <MissingScreen />;
  if (document) return <Page document={document} />;
  return (
    <Screen title={entry.name}>
      {isUnreadable ? (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('plans.unreadable.title')}
          message={t('plans.unreadable.message')}
        >
          <Button label={t('common.back')} onPress={goBack} />
        </EmptyState>
      ) : (
        <LoadingState label={t('plans.opening')} />
      )}
    </Screen>
  );
}
