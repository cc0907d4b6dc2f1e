import { foldAccents } from '@/domain/text';

/** Splits `text` after the prefix that `query` matches, ignoring case, accents and spaces. */
export function splitMatch(text: string, query: string): { match: string; rest: string } {
  const characters = Array.from(text.normalize('NFC'));
  const queryKey = foldAccents(query).replaceAll(' ', '');
  let prefixKey = '';
  let matchLength = 0;
  for (const character of characters) {
    if (prefixKey.length >= queryKey.length) break;
    prefixKey += foldAccents(character);
    matchLength += 1;
  }
  if (!prefixKey.startsWith(queryKey) && !queryKey.startsWith(prefixKey)) matchLength = 0;
  return {
    match: characters.slice(0, matchLength).join(''),
    rest: characters.slice(matchLength).join(''),
  };
}
