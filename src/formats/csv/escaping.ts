import { fold, westernDigits } from '../../domain/text';
import { isWeekday, monthNamed } from './words/calendar';

const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const TRUTH_OR_ERROR = /^(?:true|false|wahr|falsch|vrai|faux|verdade?i?ro|vero|falso|(?:on)?waar|#n\/a)$/;
/** What may stand among the figures of a number, time or date. */
const BESIDE_FIGURES = /^(?:[etzapr]|[ap]m|eur|usd|chf|kr|[年月日])$/;
/** No spreadsheet takes longer text with words in it for a date. */
const LONGEST_DATE = 40;

/** True for text that a spreadsheet would run, or turn into a number or date and save differently. */
function isFragile(text: string): boolean {
  if (FORMULA.test(text)) return true;
  // A twelfth digit brings on scientific notation.
  if (/^\d+$/.test(text)) return text.length > 11 || /^0./.test(text);
  if (text.length > LONGEST_DATE) return false;
  const folded = fold(text);
  if (!/\d/.test(westernDigits(folded))) return TRUTH_OR_ERROR.test(folded);
  return (folded.match(/[a-z\u3040-\u9fff]+/g) ?? []).every(
    (word) => BESIDE_FIGURES.test(word) || monthNamed(word) > 0 || isWeekday(word),
  );
}

function needsApostrophe(text: string): boolean {
  return isFragile(text.replace(/^'+/, ''));
}

/** Apostrophes already in front get one more, so that reading back is exact. */
export function escaped(text: string): string {
  return needsApostrophe(text) ? `'${text}` : text;
}

/** Other programs protect such text as ="000123". */
export function unescaped(cell: string): string {
  if (cell[0] === '=') return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
  return cell[0] === "'" && needsApostrophe(cell) ? cell.slice(1) : cell;
}

/** True when a cell is what a spreadsheet makes of the stored text, as happens to an export that has no escapes. */
export function isSavedFormOf(stored: string, cell: string): boolean {
  const lines = (text: string): string => text.replace(/\r\n?/g, '\n');
  if (lines(stored) === lines(cell)) return true;
  if (!/^\d[\d.]*(?:e\d+)?$/i.test(stored)) return false;
  const [, decimals] = /^\d[.,]?(\d{0,20})E\+\d+$/.exec(cell) ?? [];
  if (decimals !== undefined) {
    return Number(Number(stored).toExponential(decimals.length)) === Number(cell.replace(',', '.'));
  }
  // Leading zeros go, and digits after the fifteenth become zeros.
  const digits = stored.replace(/^0+/, '');
  return cell === digits.slice(0, 15).padEnd(digits.length, '0');
}
