const MAX_WORD = 24;

/** The text in `max` characters at most, cut between words where it can be. */
export function shorten(text, max, ellipsis = '…') {
  if (text.length <= max) return text;
  const kept = text.slice(0, Math.max(0, max - ellipsis.length)).replace(/[\ud800-\udbff]$/, '');
  const gap = Math.max(kept.lastIndexOf(' '), kept.lastIndexOf('\n'));
  return (gap > 0 && gap > kept.length - MAX_WORD ? kept.slice(0, gap) : kept).replace(/[\s.,;:]{1,3}$/, '') + ellipsis;
}
