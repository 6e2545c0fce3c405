import { clientDrafts } from '@/lib/db/tables';
import type { ClientFormValues } from '@/lib/rules/clientForm';
import type { App } from './app';

/** The fields of a client form that the user has changed and not yet saved. */
export type ClientDraft = Partial<ClientFormValues>;

export const draftKey = (clientId: string | null) => (clientId === null ? 'new' : `edit:${clientId}`);

/** An empty draft is removed. No screen shows a draft as it is typed, so the commit is not announced. */
export function saveDraft(app: App, clientId: string | null, fields: ClientDraft): Promise<void> {
  const id = draftKey(clientId);
  const isEmpty = Object.keys(fields).length === 0;
  return app.db.write(
    (sql) => (isEmpty ? clientDrafts.remove(sql, [id]) : clientDrafts.save(sql, [{ id, fields }])),
    { quiet: true },
  );
}
