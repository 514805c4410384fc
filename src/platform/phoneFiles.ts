import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExternalFile, Files } from '../shared/services/services';

/** Removes the previous export, which the receiving app has read by now. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

function createExternalFile(file: File, name: string): ExternalFile {
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const phoneFiles: Files = {
  async pickFile() {
    // Any type: Android reports no reliable MIME type for CSV or plan files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets ? createExternalFile(new File(assets[0].uri), assets[0].name) : null;
  },

  async openFile(uri) {
    const file = new File(uri);
    return createExternalFile(file, file.name);
  },

  async shareText({ fileName, mimeType, text }) {
    const file = createExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html, pageSize }) {
    const { uri } = await printToFileAsync({ html, ...pageSize });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
