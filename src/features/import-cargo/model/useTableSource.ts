import { getStringAsync } from 'expo-clipboard';
import { useEffect, useEffectEvent, useState } from 'react';

import { parseTable, readFileTable, type ReadFailure } from './readTable';
import type { Files } from '../../../shared/services/services';
import { useServices } from '../../../shared/services/ServicesContext';
import { useSingleFlight } from '../../../shared/ui';

type TableSource = 'paste' | 'csv';

type SourceFailure = ReadFailure | 'emptyClipboard' | 'unreadable';

type SourceResult = { fileName?: string } & ({ table: string[][] } | { failure: SourceFailure });

async function readClipboard(): Promise<SourceResult> {
  const text = await getStringAsync();
  return text.trim() === '' ? { failure: 'emptyClipboard' } : parseTable(text);
}

/** Resolves to undefined when the user cancels. */
async function readPickedFile(files: Files): Promise<SourceResult | undefined> {
  const file = await files.pickFile();
  return file ? { ...(await readFileTable(file)), fileName: file.name } : undefined;
}

/** Reads the clipboard or opens the file picker on mount, and again on `readSource`. */
export function useTableSource(source: TableSource) {
  const { files } = useServices();
  const [result, setResult] = useState<SourceResult>();
  const [readSource, isReading] = useSingleFlight(async () => {
    try {
      setResult(await (source === 'paste' ? readClipboard() : readPickedFile(files)));
    } catch {
      setResult({ failure: 'unreadable' });
    }
  });
  const readOnMount = useEffectEvent(readSource);
  useEffect(() => void readOnMount(), []);
  return { result, readSource, isReading };
}
