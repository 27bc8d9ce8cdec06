/** A document as plain data, for both Copy and PDF. */
export interface Page {
  title: string;
  /** Lines under the title, such as the patient and the date. */
  details?: string[];
  draft?: boolean;
  blocks: { heading?: string; text: string }[];
}

const DRAFT_MARK = 'DRAFT';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const STYLE = `
@page { margin: 20mm 18mm; }
body { font: 11pt/1.45 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; color: #111; margin: 0; }
header { border-bottom: 1px solid #999; padding-bottom: 8pt; margin-bottom: 12pt; }
h1 { font-size: 17pt; margin: 0 0 4pt; }
h2 { font-size: 12pt; margin: 14pt 0 4pt; break-after: avoid; }
p { margin: 0 0 8pt; white-space: pre-wrap; overflow-wrap: anywhere; }
header p { margin: 0; color: #444; }
.draft { float: right; border: 2px solid #111; padding: 2pt 8pt; font-weight: 700; color: #111; }
.watermark { position: fixed; top: 40%; width: 100%; text-align: center; font-size: 90pt; font-weight: 700; color: #0000000f; transform: rotate(-30deg); z-index: -1; }
.watermark::before { content: attr(data-mark); }`;

function element(tag: string, text: string): string {
  const escaped = text.replace(/[&<>"']/g, (sign) => ENTITIES[sign] ?? sign);
  return `<${tag}>${escaped}</${tag}>`;
}

/** A whole HTML document, in which all text is escaped and nothing can load. */
export function printablePage(page: Page): string {
  const { title, details = [], draft, blocks } = page;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `${element('title', title)}<style>${STYLE}</style></head><body>`,
    draft
      ? `<div class="watermark" data-mark="${DRAFT_MARK}" aria-hidden="true"></div>`
      : '',
    `<header>${draft ? `<p class="draft">${DRAFT_MARK}</p>` : ''}`,
    element('h1', title),
    ...details.map((line) => element('p', line)),
    '</header><main>',
    ...blocks.map(
      ({ heading, text }) =>
        (heading ? element('h2', heading) : '') + element('p', text),
    ),
    '</main></body></html>',
  ].join('\n');
}

/** The same page for the clipboard. An empty title is left out. */
export function pageText({ title, details = [], draft, blocks }: Page): string {
  const head = [draft ? DRAFT_MARK : '', title, ...details];
  return [head, ...blocks.map(({ heading, text }) => [heading, text])]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
