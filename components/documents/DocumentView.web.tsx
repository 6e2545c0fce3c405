import type { PrintedDocument } from '@/lib/device/ports';

/** A browser makes no PDF, so it shows the page that would be printed. */
export function DocumentView({ name, html }: PrintedDocument) {
  return (
    <iframe
      title={name}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0, width: '100%' }}
    />
  );
}
