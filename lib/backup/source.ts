import type { OnProgress } from '@/lib/pace';
import { Refusal } from '@/lib/rules/refusal';
import type { Source } from './format';

const MAX_MEGABYTES = 500;

export function checkSize({ size }: Pick<Source, 'size'>): void {
  if (size > MAX_MEGABYTES * 2 ** 20) throw new Refusal('backupTooLarge', { max: MAX_MEGABYTES });
}

/** A file's text, a piece at a time. One that cannot be a backup is refused at its first piece. */
export async function* textOf(source: Source, onProgress?: OnProgress): AsyncGenerator<string> {
  checkSize(source);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let start = '';
  let done = 0;
  for await (const chunk of source.chunks()) {
    let text: string;
    try {
      text = decoder.decode(chunk, { stream: true });
    } catch {
      throw new Refusal('backupNotText');
    }
    start ||= text.trimStart().slice(0, 1000);
    if (start !== '' && !start.startsWith('{'))
      throw new Refusal(/^(?:[^,;\n]*[,;]){5}/.test(start) ? 'backupIsCsv' : 'backupForeign');
    onProgress?.((done += chunk.length) / source.size);
    yield text;
  }
  if (start === '') throw new Refusal('backupEmpty');
}
