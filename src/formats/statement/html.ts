import type { Account, Cell, ShownReceipt, Statement, Table, Wording } from './document';
import { STYLE } from './style';

interface Markup {
  markup: string;
}

type Content = string | Markup | readonly Markup[];

function written(content: Content): string {
  if (typeof content === 'string') return content.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(written).join('');
}

/** Every string put into one of these templates is escaped, so no text can turn into markup. */
function tags(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { markup: parts.reduce((done, part, index) => done + written(contents[index - 1] ?? '') + part) };
}

/** Each is isolated, so that right-to-left text cannot reorder the amounts beside it. */
function inLine(texts: readonly string[]): Markup[] {
  return texts.map((text, index) => tags`${index > 0 ? ' · ' : ''}<bdi>${text}</bdi>`);
}

function cellOf(cell: Cell | string): Content {
  if (typeof cell === 'string') return cell;
  return cell.notes?.length ? tags`<bdi>${cell.text}</bdi> <small>${inLine(cell.notes)}</small>` : cell.text;
}

function tableOf({ title, columns, rows }: Table): Markup {
  const head = columns.map(({ label, holds }) => tags`<th scope="col" class="${holds}">${label}</th>`);
  const body = rows.map(({ kind, cells }) => {
    const filled = columns.map(({ holds }, index) => tags`<td class="${holds}">${cellOf(cells[index] ?? '')}</td>`);
    return tags`<tr class="${kind}">${filled}</tr>\n`;
  });
  return tags`<h3>${title}</h3><table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function accountOf({ currency, figures, tables }: Account, isOneOfSeveral: boolean): Markup {
  const boxes = figures.map((figure) => tags`<div><dt>${figure.label}</dt><dd>${cellOf(figure)}</dd></div>`);
  return tags`<section>${isOneOfSeveral ? tags`<h2>${currency}</h2>` : ''}<dl>${boxes}</dl>${tables().map(tableOf)}</section>`;
}

function receiptsOf(receipts: readonly ShownReceipt[], { say }: Wording): Content {
  const figures = receipts.map(({ caption, photo }) => {
    const shown =
      typeof photo === 'string'
        ? tags`<small>${say(`statement.notShown.${photo}`)}</small>`
        : tags`<img alt="${caption}" src="data:image/jpeg;base64,${photo.jpeg}">`;
    return tags`<figure><figcaption>${caption}</figcaption>${shown}</figure>`;
  });
  return figures.length > 0
    ? tags`<section class="receipts"><h2>${say('statement.receipts')}</h2>${figures}</section>`
    : '';
}

/** A page that holds all it needs. Its policy lets it run no script and fetch nothing. */
export function statementHtml(
  { title, details, madeOn, accounts, notes, receipts }: Statement,
  words: Wording,
): string {
  const { say } = words;
  return tags`<!doctype html>
<html lang="${words.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${say('statement.name', { title })}</title><style>${{ markup: STYLE }}</style></head>
<body><header>
<p class="top"><b>${say('statement.title')}</b><span class="quiet">${say('statement.madeOn', { day: words.day(madeOn) })}</span></p>
<h1>${title}</h1><p class="quiet">${inLine(details)}</p>
</header>
${accounts.map((account) => accountOf(account, accounts.length > 1))}
<footer>${notes.map((note) => tags`<p>${note}</p>`)}</footer>
${receiptsOf(receipts, words)}
</body></html>`.markup;
}
