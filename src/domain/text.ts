// U+200C and U+200D are absent: they join emoji sequences and shape Persian and Indic text.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const SPACES_AND_JOINERS = /\s|\u200C|\u200D/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Returns single-line NFC text without invisible characters, or repeated or outer whitespace. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Cleans a value that cannot contain spaces, such as an e-mail address or a one-time code. */
export function removeWhitespace(text: string): string {
  return cleanText(text).replace(SPACES_AND_JOINERS, '');
}

/** Returns the lowercase search key of `text`. NFD does not decompose đ, so it is mapped. */
export function foldAccents(text: string): string {
  return cleanText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/đ/g, 'd');
}

/** Counts code points in NFC, the unit of the server's length limits. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Capitalises typed text for a title. A first word with capitals of its own (iPhone) stays. */
export function capitalizeFirstWord(text: string): string {
  const [firstWord = ''] = text.split(' ');
  return firstWord === firstWord.toLowerCase()
    ? text.charAt(0).toUpperCase() + text.slice(1)
    : text;
}
