/**
 * Compiles a comma-separated list of terms, each a regular expression, into patterns that match whole
 * words in any letter case. Lists give English, German, Spanish and French, in that order.
 */
export function defineTerms(list: string) {
  const terms = list
    .split(',')
    .map(term => term.trim())
    .sort((a, b) => b.length - a.length);
  const alternatives = `(?:${terms.join('|')})`;
  const source = String.raw`(?<![\p{L}\d])${alternatives}(?![\p{L}\d])`;
  const everywhere = new RegExp(source, 'giu');
  return {
    alternatives,
    /** `alternatives` between word boundaries. */
    source,
    anywhere: new RegExp(source, 'iu'),
    atStart: new RegExp(`^${source}`, 'iu'),
    atEnd: new RegExp(`(?<![-'])${source}$`, 'iu'),
    exactly: new RegExp(`^${source}[\\s.:…!]*$`, 'iu'),
    /** Counts the distinct terms in `text`. */
    countIn: (text: string) =>
      new Set(text.toLowerCase().match(everywhere)).size,
  };
}
