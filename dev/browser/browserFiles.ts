import { getDocumentAsync } from 'expo-document-picker';

import type { ExternalFile, Files } from '../../src/shared/services/services';

function createExternalFile(blob: Blob, name: string): ExternalFile {
  return {
    name,
    sizeBytes: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

function downloadText(fileName: string, mimeType: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Sharing is a download. A report downloads as the HTML that a phone would print. */
export const browserFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? createExternalFile(file, file.name) : null;
  },
  openFile: async (uri) => createExternalFile(await (await fetch(uri)).blob(), uri),
  shareText: async ({ fileName, mimeType, text }) => downloadText(fileName, mimeType, text),
  sharePdf: async ({ fileName, html }) => downloadText(`${fileName}.html`, 'text/html', html),
};
