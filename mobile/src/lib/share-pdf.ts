import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { PAGE_MARGIN } from '@/theme/print-stylesheet';
import { isBrowser } from './browser';

const PRINT_FRAME_ID = 'print-frame';

/** expo-print would print the app's own page in a browser, so a hidden frame holds `html`. */
function printInBrowser(html: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** Opens the share sheet with `html` as a PDF file, or a browser's print dialog. */
export async function sharePdf(html: string, dialogTitle: string): Promise<void> {
  if (isBrowser) return printInBrowser(html);
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  const { uri } = await Print.printToFileAsync({ html, margins });
  // expo-print names its file with a UUID.
  const namedFile = new File(Paths.cache, `Semestay-${dialogTitle.replace(/\W+/g, '-')}.pdf`);
  await new File(uri).move(namedFile, { overwrite: true });
  await Sharing.shareAsync(namedFile.uri, {
    dialogTitle,
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
