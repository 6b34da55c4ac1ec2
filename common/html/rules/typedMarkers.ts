import type {ItemKind} from '../../pageLines';
import type {SourceLine} from '../LineWriter';

const GLYPH_MARKER = /^\s*([•◦▪●○■‣⁃·\uf0b7\uf0a7](?=\s)|[☐☑☒])\ufe0f?\s*/;
const BRACKET_MARKER = /^\s*\[([ xX])\](\s+|$)/;
const MARKER_REACH = 8;

export const boxOfGlyph = (glyph: string): ItemKind | undefined => {
  if (/^[☐□❏❑◻]$/.test(glyph)) {
    return 'unchecked';
  }
  return /^[☑☒]$/.test(glyph) ? 'checked' : undefined;
};

/** Turns a bullet or box that was typed at a line's start into a real one. */
export const readTypedMarker = (source: SourceLine) => {
  const {runs, item} = source;
  if (source.isLiteral || source.kind !== 'p' || item?.kind === 'number') {
    return;
  }
  const start = runs.slice(0, MARKER_REACH).map(run => run.text);
  const text = start.join('');
  const brackets = item && BRACKET_MARKER.exec(text);
  const marker = brackets ?? GLYPH_MARKER.exec(text);
  // With the same marker further on, the line is a row of choices or a whole list.
  if (!marker || (!brackets && /[\n☐☑☒•]/.test(text.slice(marker[0].length)))) {
    return;
  }
  const bracketBox = marker[1] === ' ' ? 'unchecked' : 'checked';
  const kind = brackets ? bracketBox : boxOfGlyph(marker[1]);
  source.item = {kind: kind ?? item?.kind ?? 'bullet', depth: item?.depth ?? 1};
  let left = marker[0].length;
  start.forEach((part, index) => {
    runs[index].text = part.slice(Math.max(left, 0));
    left -= part.length;
  });
};
