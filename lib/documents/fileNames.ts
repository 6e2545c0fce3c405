const LONGEST_PART = 40;

/** "Receipt-12-Ana-Ruiz.pdf". Keeps letters and digits of any script and nothing that a path could read. */
export function fileName(parts: readonly (string | number)[], extension: 'pdf' | 'csv'): string {
  const words = parts.flatMap(
    (part) =>
      [...String(part)]
        .slice(0, LONGEST_PART)
        .join('')
        .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}
