import escape from 'escape-html';
import { entriesOf } from './entries.js';

const STYLE = `
  body { margin: 0; background: #f8f9fa; color: #333; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  header { background: #0066cc; color: #fff; border-radius: 0 0 24px 24px }
  h1, main, footer { max-width: 40rem; margin: 0 auto; padding: 16px }
  h1 { padding-block: 28px; font-size: 24px; line-height: 1.3 }
  section { margin-bottom: 16px; padding: 12px 16px; border-radius: 12px; background: #fff;
    border-inline-start: 4px solid #0066cc; box-shadow: 0 1px 4px #0002 }
  h2 { margin: 0 0 4px; font-size: 18px; break-after: avoid }
  ol { margin: 0; padding: 0; list-style: none }
  li { display: grid; grid-template-columns: 3.5rem 1fr; padding: 8px 0; border-top: 1px solid #e9ecef; break-inside: avoid }
  time { color: #0066cc; font-weight: 600 }
  p { margin: 0; white-space: pre-line }
  small, li p, footer { color: #666; font-size: 14px }
  small { margin-inline-start: 4px; white-space: nowrap }
  @page { margin: 16mm }
  @media print {
    body, header { background: none; color: #000; font-size: 11pt }
    h1, main, footer { max-width: none; padding: 0 0 12px }
    section { margin: 0 0 12px; padding: 0; border: 0; box-shadow: none; break-inside: avoid }
    h2 { font-size: 13pt }
    li { padding: 4px 0 }
    time { color: #000 }
  }`;

/** Isolated, so that a name in the other script keeps its own direction. */
const written = (text) => `<bdi>${escape(text)}</bdi>`;

const page = ({ language, heading }, body) => `<!doctype html>
<html lang="${escape(language)}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(heading)}</title>
<style>${STYLE}</style>
</head>
<body><header><h1>${escape(heading)}</h1></header>${body}</body>
</html>`;

function row({ time, title, detail, minutes }, words) {
  const length = minutes ? ` <small>${written(words.stay(minutes))}</small>` : '';
  const more = detail ? `<p>${written(detail)}</p>` : '';
  return `<li><time>${escape(time ?? '')}</time><div><b>${written(title)}</b>${length}${more}</div></li>`;
}

/** A plan as a web page with no script, to read or to print. The arguments are `planAsText`'s; `words` also has `empty` and `footer`. */
export function planAsPage(plan, placesById, words) {
  const days = new Map();
  for (const entry of entriesOf(plan, placesById, words))
    days.set(entry.day, `${days.get(entry.day) ?? ''}${row(entry, words)}`);
  const sections = Array.from(
    days,
    ([day, rows]) => `<section><h2>${escape(words.day(day))}</h2><ol>${rows}</ol></section>`,
  );
  return page(
    words,
    `<main>${sections.join('\n') || escape(words.empty)}</main><footer>${escape(words.footer)}</footer>`,
  );
}

export const noticeAsPage = ({ text, ...words }) => page(words, `<main>${escape(text)}</main>`);
