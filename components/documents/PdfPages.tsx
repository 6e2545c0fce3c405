'use dom';

import type { DOMProps } from 'expo/dom';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Imported for its side effect: pdf.js then works in this thread and fetches no worker file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useState } from 'react';

interface PdfPagesProps {
  /** Base64. */
  pdf: string;
  title: string;
  failureText: string;
  dom?: DOMProps;
}

const SCALE = 2;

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

export default function PdfPages({ pdf, title, failureText }: PdfPagesProps) {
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

  return (
    <div style={{ width: '100%', fontFamily: 'sans-serif' }}>
      {failed && <p style={{ margin: 16 }}>{failureText}</p>}
      {pages.map((page, index) => (
        <img
          key={index}
          src={page}
          alt={`${title} ${index + 1}`}
          loading="lazy"
          style={{ display: 'block', width: '100%', borderBottom: '1px solid' }}
        />
      ))}
    </div>
  );
}
