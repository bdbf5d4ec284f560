/** Runs in the page. Records the path of each document in Firestore's streamed responses. */
function recordReceivedDocuments() {
  const DOCUMENT_PATTERN = /"name": ?"projects\/[^"]*\/documents\/([^"]+)"/g;
  window.receivedDocumentPaths = new Set();
  window.lastResponseTimeMs = performance.now();

  async function scanResponse(response) {
    let unscannedText = '';
    for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
      const text = unscannedText + chunk;
      for (const [, path] of text.matchAll(DOCUMENT_PATTERN))
        window.receivedDocumentPaths.add(structuredClone(path));
      // A name can be split between two chunks.
      unscannedText = text.slice(-400).replace(DOCUMENT_PATTERN, '');
      window.lastResponseTimeMs = performance.now();
    }
  }

  const originalFetch = window.fetch;
  window.fetch = async (...fetchArguments) => {
    const response = await originalFetch(...fetchArguments);
    // The SDK aborts a stream that it no longer needs, which rejects the copy too.
    if (response.url.includes('/Listen/')) scanResponse(response.clone()).catch(() => undefined);
    return response;
  };
}

/** Takes effect at the next navigation. */
export function installDocumentCounter(page) {
  return page.addInitScript(recordReceivedDocuments);
}

/** Waits for the stream to go idle, and counts distinct documents by collection since the last call. */
export async function countReceivedDocuments(page, idleMs = 1500) {
  await page.waitForTimeout(idleMs);
  await page.waitForFunction(
    (delayMs) => performance.now() - window.lastResponseTimeMs > delayMs,
    idleMs,
  );
  return page.evaluate(() => {
    const countsByCollection = {};
    for (const path of window.receivedDocumentPaths) {
      const collection = path.split('/').at(-2);
      countsByCollection[collection] = (countsByCollection[collection] ?? 0) + 1;
    }
    window.receivedDocumentPaths.clear();
    return countsByCollection;
  });
}
