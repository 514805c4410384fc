import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExternalFile, Files } from '../shared/services/services';

const IOS_INBOX_PATH = '/Documents/Inbox/';

/** Removes the previous export, which the receiving app has read by now. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

function createExternalFile(file: File, name: string): ExternalFile {
  async function readBytes() {
    const bytes = await file.bytes();
    // iOS leaves its copy of an opened file for the app to delete.
    if (Platform.OS === 'ios' && file.uri.includes(IOS_INBOX_PATH)) file.delete();
    return bytes;
  }
  return { name, sizeBytes: file.size, readBytes };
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

  async sharePdf({ fileName, html, pageSize, marginPt }) {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    const { uri } = await printToFileAsync({ html, margins, ...pageSize });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
