/** Markup that is already safe. Anything else put into `markup` is escaped. */
export class Html {
  constructor(readonly text: string) {}
}

type Piece = Html | string | number | null | false | Piece[];

function render(piece: Piece): string {
  if (piece instanceof Html) return piece.text;
  if (Array.isArray(piece)) return piece.map(render).join('');
  if (piece === null || piece === false) return '';
  return String(piece).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function markup(strings: TemplateStringsArray, ...pieces: Piece[]): Html {
  return new Html(strings.map((text, index) => text + render(pieces[index] ?? null)).join(''));
}
