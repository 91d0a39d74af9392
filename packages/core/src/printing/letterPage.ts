import { linesByPage } from './pageBreaks';
import { type PrintedFigure, type PrintedLine, type Printout, applicable } from './printout';

export const PAGE_MARGIN_POINTS = 36;

const STYLE = `
@page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
body { margin: 0; color: #000; font: 12px/15px Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
h1, h2, p { margin: 0; }
h1 { font-size: 20px; line-height: 24px; }
h2 { font-size: 14px; line-height: 18px; }
img { display: block; max-width: 240px; max-height: 72px; margin-bottom: 6px; }
table { width: 100%; border-collapse: collapse; }
tr, .band { break-inside: avoid; }
th, td { padding: 3px 0 3px 10px; text-align: right; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
.band { display: flex; justify-content: space-between; margin-bottom: 16px; }
.wide { width: 54%; }
.narrow { width: 42%; text-align: right; }
.text { white-space: pre-line; }
.mark { display: inline-block; margin: 4px 0 0 6px; padding: 3px 8px; border: 2px solid; font-size: 16px; font-weight: bold; }
.lines { margin-bottom: 12px; }
.lines th { border-bottom: 2px solid; }
.lines td { border-bottom: 1px solid #ccc; }
.lines td:first-child { width: 15%; }
.lines th:nth-child(2), .lines td:nth-child(2) { width: 42%; text-align: left; }
.lines th, .lines td:nth-child(n + 3), .sums td:last-child { white-space: nowrap; }
.facts td { padding-block: 1px; }
.facts td:first-child { white-space: nowrap; }
.sums + .sums { margin-top: 8px; }
.emphasized td { border-top: 1px solid; font-size: 14px; font-weight: bold; }
.continued { break-before: page; margin-bottom: 6px; font-weight: bold; }
.signature { width: 240px; margin-top: 12px; }
.signature p { padding-top: 3px; border-top: 1px solid; }`;

function escapeHtml(text: string): string {
  return text
    .replace(/[\x00-\x09\x0b-\x1f\x7f-\x9f]/g, ' ')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function element(tag: string, text: string, className?: string): string {
  return `<${tag}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tag}>`;
}

function picture(png: string | null, description: string): string {
  return png ? `<img src="${escapeHtml(png)}" alt="${description}">` : '';
}

function band(wide: string, narrow: string): string {
  return `<div class="band"><div class="wide">${wide}</div><div class="narrow">${narrow}</div></div>`;
}

function figureTable(figures: readonly PrintedFigure[], className: string): string {
  const rows = figures.map(
    ({ label, value, emphasized }) =>
      `<tr${emphasized ? ' class="emphasized"' : ''}>${element('td', label)}${element('td', value)}</tr>`,
  );
  return `<table class="${className}">${rows.join('')}</table>`;
}

function lineTable(lines: readonly PrintedLine[]): string {
  const row = (tag: string, cells: string[]): string => `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;
  const head = row('th', ['Code', 'Item', 'Qty', 'Unit price', 'Discount', 'Amount']);
  const body = lines.map((line) =>
    row('td', [line.code, line.name, line.qty, line.unitPrice, line.discount ?? '', line.total]),
  );
  return `<table class="lines"><thead>${head}</thead><tbody>${body.join('')}</tbody></table>`;
}

/** A whole HTML page for US Letter paper. It loads nothing and runs nothing. */
export function letterPage(printout: Printout): string {
  const { title, marks, customer, note, signature } = printout;
  const continued = element('p', [`${title}, continued`, ...marks].join(' · '), 'continued');
  const sums = printout.figureGroups.map((group) => figureTable(group, 'sums')).join('');
  const closing = applicable(
    note && element('p', note, 'text'),
    signature && `<div class="signature">${picture(signature, 'Signature')}<p>Customer signature</p></div>`,
  ).join('');
  const body = [
    band(
      picture(printout.logo, 'Logo') +
        element('h2', printout.companyName) +
        element('p', printout.companyDetails.join('\n'), 'text'),
      element('h1', title) + marks.map((mark) => element('span', mark, 'mark')).join(''),
    ),
    band(
      customer ? element('h2', customer.name) + element('p', customer.address, 'text') : '',
      figureTable(printout.facts, 'facts'),
    ),
    printout.lines.length > 0
      ? linesByPage(printout).map(lineTable).join(continued) + band(closing, sums)
      : sums + closing,
  ];
  const head = `<meta charset="utf-8">${element('title', title)}<style>${STYLE}</style>`;
  return `<!DOCTYPE html><html lang="en"><head>${head}</head><body>${body.join('')}</body></html>`;
}
