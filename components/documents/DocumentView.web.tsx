import type { PrintedDocument } from '@/lib/device/ports';
import { Paper } from './Paper';

/** A browser makes no PDF, so it shows the page that would be printed. */
export function DocumentView({ name, html }: PrintedDocument) {
  return (
    <Paper>
      <iframe
        title={name}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{ flex: 1, border: 0, width: '100%' }}
      />
    </Paper>
  );
}
