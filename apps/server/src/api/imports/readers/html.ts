import { compile } from 'html-to-text';

const MAX_CHARACTERS = 50_000;
/** «Кукла <Anna>» isn't HTML. */
const HTML = /<\/[a-z]\w*>|<(p|br|hr|li|div|img)\b[^<>]*>|&#?\w+;/i;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false } },
    ...['img', 'script', 'style', 'hr'].map((selector) => ({ selector, format: 'skip' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
});

export function withoutHtml(given: string): string {
  const text = given.slice(0, MAX_CHARACTERS);
  // The converter lays out every cell that a span covers, however many it claims.
  return HTML.test(text) ? htmlToText(text.replace(/(col|row)span/gi, 'data-span')) : text;
}
