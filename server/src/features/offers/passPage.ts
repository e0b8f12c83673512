import { hash, randomUUID } from 'node:crypto';
import { formatInstant } from '@hunting/core/dates';
import escapeHtml from 'escape-html';
import { serverWords } from '../../words';

export type Verdict = keyof typeof words.verdicts;

/** All that a shop may learn from a pass. */
export interface Scan {
  verdict: Verdict;
  offer?: { sponsor_name: string; title: string; discount_text: string } | null;
  holder?: { first_name: string; licence_ending: string } | null;
  last_used_at?: string | null;
}

const words = serverWords.passPage;
const HONOURED: Verdict[] = ['valid', 'recorded', 'just_used'];

const STYLE = `
*{box-sizing:border-box;margin:0}
body{font:1.0625rem/1.4 system-ui,sans-serif;color:#333;background:#f5f5fa;overflow-wrap:anywhere}
header{padding:16px;background:#1d1283;color:#fff;font-weight:700;text-align:center}
main{display:grid;gap:12px;max-width:30rem;margin:auto;padding:12px}
section,dl{padding:16px;border-radius:10px}
section{padding-block:24px;color:#fff;text-align:center}
.valid{background:#0b6b20}.refused{background:#b8004f}
svg{width:64px;fill:none;stroke:#fff;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}
h1{font-size:2.25rem;line-height:1.2}h2{margin-bottom:8px;font-size:1.375rem}
dl{background:#fff;border:1px solid #ddd}
dt{color:#5c5c6b;font-size:.875rem}dd+dt{margin-top:12px}b{color:#1d1283;font-size:1.125rem}
form{position:sticky;bottom:12px}
button{width:100%;min-height:60px;border:0;border-radius:10px;background:#0034a5;color:#fff;font:inherit;font-weight:700}
button:active{background:#1d1283}`;

/** The page runs no script, loads nothing, and is kept out of search engines. */
export const PASS_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'x-robots-tag': 'noindex',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; form-action 'self'; frame-ancestors 'none'`,
};

const fact = (label: string, main: string, ...rest: string[]): string =>
  `<dt>${label}</dt><dd><b>${escapeHtml(main)}</b>${rest
    .filter(Boolean)
    .map((line) => `<br>${escapeHtml(line)}`)
    .join('')}</dd>`;

/** The id tells a second tap or a reload of this page from another scan. */
const recordButton = (): string =>
  `<form method="post"><input type="hidden" name="use_id" value="${randomUUID()}"><button>${words.recordUse}</button></form>`;

export function passPage(
  { verdict, offer, holder, last_used_at }: Scan,
  federation: { name: string; timeZone: string },
): string {
  const { reason, advice } = words.verdicts[verdict];
  const valid = HONOURED.includes(verdict);
  const headline = valid ? words.valid : words.notValid;
  const mark = valid ? 'm7.5 12.5 3 3 6-7' : 'm8.5 8.5 7 7m0-7-7 7';
  const facts = [
    offer &&
      fact(words.offer, offer.title, offer.discount_text, offer.sponsor_name),
    holder &&
      fact(
        words.member,
        holder.first_name,
        holder.licence_ending && words.licenceEnding(holder.licence_ending),
      ),
    last_used_at &&
      fact(words.recorded, formatInstant(federation.timeZone, last_used_at)),
  ].filter(Boolean);
  return `<!doctype html>
<html lang="${serverWords.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${headline}: ${reason}</title>
<style>${STYLE}</style>
</head>
<body>
<header>${escapeHtml(federation.name)}</header>
<main>
<section class="${valid ? 'valid' : 'refused'}">
<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="${mark}"/></svg>
<h1>${headline}</h1>
<h2>${reason}</h2>
<p>${advice}</p>
</section>
${facts.length > 0 ? `<dl>${facts.join('')}</dl>` : ''}
${verdict === 'valid' ? recordButton() : ''}
</main>
</body>
</html>`;
}
