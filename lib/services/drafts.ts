import { clientDrafts } from '@/lib/db/tables';
import type { ClientDraft } from '@/lib/rules/clientForm';
import type { App } from './app';

/** What a form edits. Null is a new one, and with no `scheduleId` it is the client. */
export interface FormTarget {
  clientId: string | null;
  scheduleId?: string | null;
}

export function draftKey({ clientId, scheduleId }: FormTarget): string {
  if (clientId === null) return 'new';
  return scheduleId === undefined ? `edit:${clientId}` : `service:${clientId}:${scheduleId ?? 'new'}`;
}

/** An empty draft is removed. No screen shows a draft as it is typed, so the commit is not announced. */
export function saveDraft(app: App, target: FormTarget, fields: ClientDraft): Promise<void> {
  const id = draftKey(target);
  const isEmpty = Object.keys(fields).length === 0;
  return app.db.write(
    (sql) => (isEmpty ? clientDrafts.remove(sql, [id]) : clientDrafts.save(sql, [{ id, fields }])),
    {
      quiet: true,
    },
  );
}
