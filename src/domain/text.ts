const ASCII = /^[\t\n\r -~]*$/;
const UNMARKED: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Text without case or accents, for searching and matching. */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđıæœς]/g, (letter) => UNMARKED[letter] ?? letter)
    .replace(/[‘’]/g, "'");
}

/** Equal for names that differ only in case, spacing or Unicode form. Accents still count. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
}

const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;

/** Trims, and drops what SQLite cannot store as text: NUL and unpaired surrogates. */
export function cleanText(text: string): string {
  if (!NUL_OR_SURROGATE.test(text)) return text.trim();
  return text
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (hit) => (hit.length === 2 ? hit : ''))
    .trim();
}

/** Spaces, controls, zero-width and filler characters, marks with nothing to sit on, and the blank Braille cell. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u0300-\u036f\u2800\ufffc]/u;

export function isVisible(text: string): boolean {
  return VISIBLE.test(text);
}

/** The digits of any script as 0 to 9. Unicode lays out each script's in a run that starts at its zero. */
export function westernDigits(text: string): string {
  if (ASCII.test(text)) return text;
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((code - zero) % 10);
  });
}

/** Counts code points, as SQLite does, so an emoji is one character. */
export function longerThan(text: string, limit: number): boolean {
  return text.length > limit && (text.length > 2 * limit || [...text].length > limit);
}

/** Folded, without spaces or punctuation: "Due Date" and "due_date" are the same word. */
export function letters(text: string): string {
  return fold(text).replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ufdff]/g, '');
}

/** Folded, and only in the letters and digits that every file system keeps. */
export function asciiWords(text: string): string[] {
  return fold(text).match(/[a-z0-9]+/g) ?? [];
}

/** Short enough to quote in a message. */
export function excerpt(text: string): string {
  const line = text.slice(0, 200).trim().replace(/\s+/g, ' ');
  return line.length > 40 ? `${cleanText(line.slice(0, 39))}…` : line;
}
