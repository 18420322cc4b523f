import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

import { hasNativeErrorCode } from './hasNativeErrorCode';
import type { PdfSource } from './types';

// In points. iOS takes the margins from here, and Android from the page's `@page` rule.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 51, bottom: 45, left: 51 },
};

const sharedPdfDirectory = new Directory(Paths.cache, 'shared-pdfs');

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_PAGE });
  } catch (error) {
    // iOS rejects when the user closes the dialog.
    if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
      throw error;
    }
  }
}

/**
 * The file outlives the call: on Android, `Share.open` resolves when the user
 * chooses an app, which reads the file later.
 */
export async function sharePdf({ html, fileName }: PdfSource): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  const file = new File(sharedPdfDirectory, `${fileName}.pdf`);
  sharedPdfDirectory.create({ idempotent: true });
  await new File(uri).move(file, { overwrite: true });
  await Share.open({
    url: file.uri,
    type: 'application/pdf',
    failOnCancel: false,
  });
}

export async function deleteSharedPdfs(): Promise<void> {
  if (sharedPdfDirectory.exists) {
    sharedPdfDirectory.delete();
  }
}
