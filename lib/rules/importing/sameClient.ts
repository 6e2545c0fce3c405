import type { Client } from '../entities';
import { duplicateKey } from '../text';

type Known = Pick<Client, 'name' | 'address' | 'phone'>;

const DIGITS_COMPARED = 8;

function keysOf({ address, phone }: Known) {
  const place = duplicateKey(address).replace(/[\s,.]/g, '');
  return [place, phone.split('/')[0]?.replace(/\D/g, '').slice(-DIGITS_COMPARED) ?? ''];
}

/** People of one name are one client where their address or their phone agrees, or where neither differs. */
export function clientIndex<Entry>() {
  const byName = new Map<string, { keys: string[]; entry: Entry }[]>();
  return {
    add(client: Known, entry: Entry): void {
      const name = duplicateKey(client.name);
      const namesakes = byName.get(name) ?? [];
      namesakes.push({ keys: keysOf(client), entry });
      byName.set(name, namesakes);
    },
    find(client: Known): Entry | undefined {
      const namesakes = byName.get(duplicateKey(client.name));
      if (!namesakes) return undefined;
      const own = keysOf(client);
      const agrees = namesakes.find(({ keys }) =>
        keys.some((key, index) => key !== '' && key === own[index]),
      );
      return (agrees ?? namesakes.find(({ keys }) => keys.every((key, index) => !key || !own[index])))?.entry;
    },
  };
}

export function indexOfClients(clients: readonly Known[]) {
  const index = clientIndex<true>();
  for (const client of clients) index.add(client, true);
  return index;
}
