/** expo-print ignores `html` in a browser, so the document is printed from a frame. */
export function printHtml(html: string): Promise<void> {
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/** A browser saves a PDF through its print dialog. */
export const shareHtmlAsPdf = printHtml;
