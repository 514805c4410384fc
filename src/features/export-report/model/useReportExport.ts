import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { capturePictures } from './capturePictures';
import { listPictures } from './pictures';
import { createReportHtml } from './report/createReportHtml';
import { getPageSize, PAGE_MARGIN_PT } from './report/reportContext';
import { getLoads, type PlanDocument } from '../../../entities/plan';
import { rejectAfterTimeout } from '../../../shared/async/rejectAfterTimeout';
import { createFileName } from '../../../shared/files/createFileName';
import { useServices } from '../../../shared/services/ServicesContext';
import { useFormatter } from '../../../shared/units/FormatterContext';

/** A GL surface that the system withholds or discards never answers. */
const GL_TIMEOUT_MS = 30_000;

export type ReportStatus =
  | { phase: 'idle' | 'failed' | 'printing' }
  | { phase: 'drawing'; doneCount: number; pictureCount: number };

/** While the phase is `drawing`, the screen must render a PictureCanvas with `provideContext`. */
export function useReportExport(document: PlanDocument, includesCosts: boolean) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { files, deviceLocale, captureGlFrame } = useServices();
  const [status, setStatus] = useState<ReportStatus>({ phase: 'idle' });
  const resolveContextRef = useRef<(gl: ExpoWebGLRenderingContext) => void>(null);
  const runRef = useRef<AbortController>(null);

  useEffect(() => () => runRef.current?.abort(), []);

  async function drawPictures(signal: AbortSignal): Promise<Map<string, string>> {
    const loads = getLoads(document);
    const pictureCount = loads.flatMap(listPictures).length;
    if (pictureCount === 0) return new Map();
    let doneCount = 0;
    function reportProgress() {
      if (signal.aborted) throw new Error('the report was cancelled');
      setStatus({ phase: 'drawing', doneCount: doneCount++, pictureCount });
    }

    const context = new Promise<ExpoWebGLRenderingContext>((resolve) => {
      resolveContextRef.current = resolve;
    });
    reportProgress();
    return capturePictures(
      loads,
      await rejectAfterTimeout(context, GL_TIMEOUT_MS),
      async (gl, drawFrame) => {
        const dataUri = await rejectAfterTimeout(captureGlFrame(gl, drawFrame), GL_TIMEOUT_MS);
        reportProgress();
        return dataUri;
      },
    );
  }

  async function shareReport(signal: AbortSignal): Promise<void> {
    const pictures = await drawPictures(signal);
    setStatus({ phase: 'printing' });
    const pageSize = getPageSize(deviceLocale.regionCode);
    const html = await createReportHtml({
      t,
      formatter,
      document,
      pictures,
      includesCosts,
      pageSize,
    });
    if (signal.aborted) return;
    const fileName = createFileName(document.plan.name, 'pdf');
    await files.sharePdf({ fileName, html, pageSize, marginPt: PAGE_MARGIN_PT });
  }

  function finishRun(phase: 'idle' | 'failed') {
    runRef.current?.abort();
    runRef.current = null;
    setStatus({ phase });
  }

  async function startExport(): Promise<void> {
    if (runRef.current) return;
    runRef.current = new AbortController();
    const { signal } = runRef.current;
    const phase = await shareReport(signal).then(
      () => 'idle' as const,
      () => 'failed' as const,
    );
    if (!signal.aborted) finishRun(phase);
  }

  return {
    status,
    startExport,
    cancelExport: () => finishRun('idle'),
    provideContext: (gl: ExpoWebGLRenderingContext) => resolveContextRef.current?.(gl),
  };
}
