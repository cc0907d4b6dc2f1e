import { Lexer, type MarkedToken, type Token } from 'marked';

/** `Token` also admits the tokens of extensions, and the lexer here has none. */
export function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

/** Returns the visible blocks of `markdown`. A single line break stays a line break. */
export function parseMarkdown(markdown: string): MarkedToken[] {
  return listVisibleBlocks(Lexer.lex(markdown, { gfm: true, breaks: true }));
}

export function listVisibleBlocks(tokens: Token[]): MarkedToken[] {
  return narrowTokens(tokens).filter(({ type }) => type !== 'space' && type !== 'def');
}

/** Closes a `**` that the last line leaves open, so that a partial reply shows no asterisks. */
export function closeBoldMarker(partialMarkdown: string): string {
  const markdown = partialMarkdown.trimEnd();
  const lastLine = markdown.slice(markdown.lastIndexOf('\n') + 1);
  const markerCount = lastLine.split('**').length - 1;
  if (markerCount % 2 === 0) return markdown;
  return markdown.endsWith('**') ? markdown.slice(0, -2) : `${markdown.replace(/\*$/, '')}**`;
}

function getTokenText(token: MarkedToken): string {
  const joinTokens = (tokens: Token[], separator: string) =>
    narrowTokens(tokens).map(getTokenText).join(separator);

  if (token.type === 'list') return joinTokens(token.items, '\n');
  if (token.type === 'table') {
    return [token.header, ...token.rows]
      .map((cells) => cells.map((cell) => joinTokens(cell.tokens, '')).join(', '))
      .join('\n');
  }
  if (token.type === 'list_item' || token.type === 'blockquote') {
    return joinTokens(listVisibleBlocks(token.tokens), '\n');
  }
  if ('tokens' in token && token.tokens) return joinTokens(token.tokens, '');
  return 'text' in token ? token.text : '\n';
}

/** The words of `markdown` without its markers, for a screen reader. */
export function toPlainText(markdown: string): string {
  return parseMarkdown(markdown).map(getTokenText).join('\n');
}
