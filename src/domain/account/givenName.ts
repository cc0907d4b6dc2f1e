/** A middle name that marks gender, and is never used to address someone. */
const OMITTED_MIDDLE_NAME = /^thị /i;

/** Returns the last two words of a Vietnamese name, by which its owner is addressed. */
export function getGivenName(fullName: string): string {
  const lastWords = fullName.split(' ').slice(-2).join(' ');
  return lastWords.replace(OMITTED_MIDDLE_NAME, '');
}
