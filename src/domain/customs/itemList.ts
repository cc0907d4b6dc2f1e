import { cleanText, foldAccents } from '@/domain/text';

const SEPARATORS = /[,;+\n]/;
const WORDS = /[^\s,;+]+/g;

/** Returns the item at the end of a typed list; empty after a separator. */
export function getLastItem(text: string): string {
  return cleanText(text.split(SEPARATORS).pop() ?? '');
}

/**
 * Replaces the longest run of final words that occurs in `name` with `name` and a separator, which
 * keeps a quantity before it. Returns undefined when `name` does not complete `text`.
 */
export function completeLastItem(text: string, name: string): string | undefined {
  const itemIndex = text.length - (text.split(SEPARATORS).pop() ?? '').length;
  const foldedName = ` ${foldAccents(name)}`;
  for (const word of text.slice(itemIndex).matchAll(WORDS)) {
    const wordIndex = itemIndex + word.index;
    if (foldedName.includes(` ${foldAccents(text.slice(wordIndex))}`)) {
      return `${text.slice(0, wordIndex)}${name}, `;
    }
  }
  return undefined;
}

/** Removes the separator that a completed list ends with. */
export function trimItemList(text: string): string {
  return text.replace(/[\s,;+]+$/, '').trimStart();
}

export function appendItem(text: string, name: string): string {
  const list = trimItemList(text);
  return list ? `${list}, ${name}, ` : `${name}, `;
}
