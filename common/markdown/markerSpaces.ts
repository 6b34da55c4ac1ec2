// Web pages and some keyboards put a no-break space after a # or a dash, or
// indent an item with them. It looks like a space, but CommonMark sees no marker.
const NO_BREAK_SPACE = '\u00a0';
const MARKERS =
  /(?:^|\n)(?:[ \t\u00a0]*(?:>|(?:#{1,6}|[-*+]|\d{1,9}[.)]|\[[ \u00a0xX]\])(?![^ \t\n\u00a0])))+[ \u00a0]?/g;

/** Replaces each no-break space among the markers that open a row. */
export const replaceMarkerSpaces = (text: string, replacement: string) =>
  text.includes(NO_BREAK_SPACE)
    ? text.replace(MARKERS, markers =>
        markers.split(NO_BREAK_SPACE).join(replacement),
      )
    : text;
