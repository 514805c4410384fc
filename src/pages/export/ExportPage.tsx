import type { LucideIcon } from 'lucide-react-native';
import FileBox from 'lucide-react-native/icons/file-box';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsPro } from '../../entities/entitlement';
import type { PlanDocument } from '../../entities/plan';
import { useReportExport } from '../../features/export-report/model/useReportExport';
import { PictureCanvas } from '../../features/export-report/ui/PictureCanvas';
import { ReportPreview } from '../../features/export-report/ui/ReportPreview';
import { ReportProgress } from '../../features/export-report/ui/ReportProgress';
import { sharePlanFile } from '../../features/transfer-plan/model/transferThunks';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListCard,
  Row,
  Screen,
  SwitchRow,
  Tag,
  Text,
  useCardStyles,
  useDialog,
  useSingleFlight,
} from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { useProGate } from '../../widgets/pro-gate/useProGate';

type HeadingProps = { icon: LucideIcon; title: string; detail: string; tag?: ReactNode };

function FormatHeading({ icon, title, detail, tag }: HeadingProps) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} size={44} />
      <Column isFlexible>
        <Row>
          <Text weight="semibold" role="heading">
            {title}
          </Text>
          {tag}
        </Row>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function PlanFileCard({ document, isDisabled }: { document: PlanDocument; isDisabled: boolean }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showMessage } = useDialog();
  const [shareFile, isSharing] = useSingleFlight(async () => {
    try {
      await dispatch(sharePlanFile(document));
    } catch {
      showMessage({
        title: t('report.screen.planFile.failed'),
        message: t('report.screen.failed.message'),
      });
    }
  });
  return (
    <Card>
      <FormatHeading
        icon={FileBox}
        title={t('report.screen.planFile.title')}
        detail={t('report.screen.planFile.detail')}
      />
      <Button
        variant="secondary"
        icon={Share}
        label={t('report.screen.planFile.share')}
        isBusy={isSharing}
        isDisabled={isDisabled}
        onPress={shareFile}
      />
    </Card>
  );
}

export function ExportPage({ document }: { document: PlanDocument }) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const isPro = useStoreSelector(selectIsPro);
  const [includesCosts, setIncludesCosts] = useState(false);
  const { status, startExport, cancelExport, provideContext } = useReportExport(
    document,
    includesCosts,
  );
  const openPaywall = useProGate('report', startExport);
  const isRunning = status.phase === 'drawing' || status.phase === 'printing';

  return (
    <>
      {status.phase === 'drawing' && <PictureCanvas onContextCreate={provideContext} />}
      <Screen
        title={t('report.screen.title')}
        subtitle={document.plan.name}
        footer={
          <>
            <ReportProgress status={status} />
            {status.phase === 'drawing' ? (
              <Button variant="secondary" label={t('common.cancel')} onPress={cancelExport} />
            ) : (
              <Button
                icon={Share}
                label={t('report.screen.pdf.share')}
                isBusy={isRunning}
                onPress={isPro ? startExport : openPaywall}
              />
            )}
          </>
        }
      >
        <ListCard>
          <Column>
            <ReportPreview document={document} />
            <Column style={cardStyles.content}>
              <FormatHeading
                icon={FileText}
                title={t('report.screen.pdf.title')}
                detail={t('report.screen.pdf.detail')}
                tag={!isPro && <Tag tone="accent" label={t('report.screen.pdf.pro')} />}
              />
            </Column>
          </Column>
          <SwitchRow
            title={t('report.screen.costs.title')}
            subtitle={t('report.screen.costs.detail')}
            value={includesCosts}
            onChange={(value) => !isRunning && setIncludesCosts(value)}
          />
        </ListCard>
        <PlanFileCard document={document} isDisabled={isRunning} />
      </Screen>
    </>
  );
}
