import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS ignores the document's @page margins.
const PAGE_OPTIONS = { ...A4_SIZE_POINTS, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

export async function printHtml(html: string): Promise<void> {
  try {
    await Print.printAsync({ html, ...PAGE_OPTIONS });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    const isDismissed =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isDismissed) throw error;
  }
}

export async function shareHtmlAsPdf(html: string): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, ...PAGE_OPTIONS });
  await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
