import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Imported for its side effect: pdf.js then works in this thread and fetches no worker file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useState } from 'react';

// Sharp at the readable zoom, on a screen of two or three pixels to the point.
const SCALE = 3;

/** One canvas serves every page: thirty of them would use up a phone's memory. */
async function* drawPages(pdf: string): AsyncGenerator<string> {
  const data = Uint8Array.from(atob(pdf), (character) => character.charCodeAt(0));
  const file = await getDocument({ data, isEvalSupported: false }).promise;
  const canvas = document.createElement('canvas');
  for (let number = 1; number <= file.numPages; number += 1) {
    const page = await file.getPage(number);
    const viewport = page.getViewport({ scale: SCALE });
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
    yield canvas.toDataURL();
  }
  await file.destroy();
}

/** Each page of a PDF as a picture, as soon as it is drawn. `pdf` is base64. */
export function usePdfPages(pdf: string) {
  const [pages, setPages] = useState<string[]>([]);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    let current = true;
    (async () => {
      const drawn: string[] = [];
      for await (const page of drawPages(pdf)) {
        if (!current) return;
        drawn.push(page);
        setPages([...drawn]);
      }
    })().catch(() => setFailed(true));
    return () => {
      current = false;
    };
  }, [pdf]);

  return { pages, failed };
}
