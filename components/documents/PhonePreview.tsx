'use dom';

import type { DOMProps } from 'expo/dom';
import type { CSSProperties } from 'react';
import { PALETTES, SIZE } from '@/constants/theme';
import { usePdfPages } from './usePdfPages';
import { useZoom, ZOOM } from './useZoom';

interface PhonePreviewProps {
  /** `text` is the document fitted to the screen. `page` is the PDF itself, on which a phone's text is about 6 points. */
  view: 'text' | 'page';
  html: string;
  /** Base64. */
  pdf: string;
  title: string;
  texts: { failure: string; zoomIn: string; zoomOut: string };
  dom?: DOMProps;
}

function Pages({ pdf, title, texts }: PhonePreviewProps) {
  const { pages, failed } = usePdfPages(pdf);
  const { zoom, zoomTo, frameProps } = useZoom();
  return (
    <>
      <div {...frameProps} style={{ ...styles.frame, overflow: 'auto', touchAction: 'pan-x pan-y' }}>
        {failed && <p style={{ margin: 16 }}>{texts.failure}</p>}
        {pages.map((page, index) => (
          <img
            key={index}
            src={page}
            alt={`${title} ${index + 1}`}
            loading="lazy"
            style={{ ...styles.page, width: `${100 * zoom}%` }}
          />
        ))}
      </div>
      <div style={styles.controls}>
        <button aria-label={texts.zoomOut} style={styles.button} onClick={() => zoomTo(zoom / ZOOM.step)}>
          −
        </button>
        <button aria-label={texts.zoomIn} style={styles.button} onClick={() => zoomTo(zoom * ZOOM.step)}>
          +
        </button>
      </div>
    </>
  );
}

export default function PhonePreview(props: PhonePreviewProps) {
  if (props.view === 'page') return <Pages {...props} />;
  return <iframe title={props.title} srcDoc={props.html} sandbox="allow-same-origin" style={styles.frame} />;
}

// Paper is white in both themes.
const { paper, ink, onInk, line } = PALETTES.light;

const styles = {
  frame: {
    position: 'fixed',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    border: 0,
    background: paper,
    fontFamily: 'sans-serif',
  },
  page: { display: 'block', borderBottom: `1px solid ${line}` },
  controls: { position: 'fixed', right: 12, bottom: 12, display: 'flex', gap: 8 },
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    padding: 0,
    border: 0,
    borderRadius: '50%',
    background: ink,
    color: onInk,
    fontSize: 22,
  },
} satisfies Record<string, CSSProperties>;
