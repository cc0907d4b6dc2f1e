import type { MarkedToken, Token } from 'marked';
import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { narrowTokens } from '@/domain/chat/markdown';
import { getSiteName } from '@/domain/webUrl';

type Font = Pick<ComponentProps<typeof Text>, 'variant' | 'weight' | 'color'>;

/** One paragraph of inline Markdown. */
export function MarkdownText({ tokens, ...font }: Font & { tokens: Token[] }) {
  return (
    <Text selectable {...font}>
      {renderTokens(tokens, font)}
    </Text>
  );
}

function renderTokens(tokens: Token[], font: Font): ReactNode {
  return narrowTokens(tokens).map((token, index) => (
    <Fragment key={index}>{renderToken(token, font)}</Fragment>
  ));
}

function renderToken(token: MarkedToken, font: Font): ReactNode {
  switch (token.type) {
    case 'strong':
      return <Span tokens={token.tokens} font={{ ...font, weight: 'bold' }} />;
    case 'em':
      // The app ships no italic face.
      return <Span tokens={token.tokens} font={{ ...font, weight: font.weight ?? 'medium' }} />;
    case 'del':
      return (
        <Span tokens={token.tokens} font={font} style={{ textDecorationLine: 'line-through' }} />
      );
    case 'link':
      return <Link url={token.href} tokens={token.tokens} font={font} />;
    case 'br':
      return '\n';
    case 'checkbox':
      return null;
    case 'text':
      return token.tokens ? renderTokens(token.tokens, font) : token.text;
    default:
      // An image shows its description, and HTML its source.
      return 'text' in token ? token.text : token.raw;
  }
}

interface SpanProps extends Pick<ComponentProps<typeof Text>, 'style' | 'role' | 'onPress'> {
  tokens: Token[];
  font: Font;
}

function Span({ tokens, font, ...textProps }: SpanProps) {
  return (
    <Text {...font} {...textProps}>
      {renderTokens(tokens, font)}
    </Text>
  );
}

function Link({ url, tokens, font }: { url: string; tokens: Token[]; font: Font }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const site = getSiteName(url);
  if (!site) return renderTokens(tokens, font);

  return (
    <Span
      role="link"
      tokens={tokens}
      font={{ ...font, color: 'primary' }}
      style={{ textDecorationLine: 'underline' }}
      onPress={() => openUrl(url, t('rule.openFailed', { site }))}
    />
  );
}
