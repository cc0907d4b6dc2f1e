import type { MarkedToken, Token, Tokens } from 'marked';
import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { listVisibleBlocks, parseMarkdown } from '@/domain/chat/markdown';

import { MarkdownText } from './MarkdownText';

/** Renders untrusted Markdown: HTML stays text, no image loads, and only http(s) links open. */
export function Markdown({ text }: { text: string }) {
  const tokens = useMemo(() => parseMarkdown(text), [text]);
  return <Blocks tokens={tokens} className="gap-2" />;
}

function Blocks({ tokens, className }: { tokens: Token[]; className: string }) {
  return (
    <View className={className}>
      {listVisibleBlocks(tokens).map((token, index) => (
        <MemoizedBlock key={index} token={token} />
      ))}
    </View>
  );
}

// A chunk changes only the last block of a reply.
const MemoizedBlock = memo(Block, (previous, next) => previous.token.raw === next.token.raw);

function Block({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'heading':
      return <MarkdownText tokens={token.tokens} variant="control" weight="bold" />;
    case 'paragraph':
      return <MarkdownText tokens={token.tokens} />;
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    case 'blockquote':
      return <Blocks tokens={token.tokens} className="gap-2 border-l-2 border-primary pl-3" />;
    case 'code':
      return (
        <View className="rounded-field bg-surface-muted p-2.5">
          <Text selectable variant="caption">
            {token.text}
          </Text>
        </View>
      );
    case 'hr':
      return <Divider />;
    case 'checkbox':
      return null;
    default:
      return <MarkdownText tokens={[token]} />;
  }
}

function List({ list }: { list: Tokens.List }) {
  return (
    <View className="gap-1">
      {list.items.map((item, index) => (
        <View key={index} className="flex-row gap-1.5">
          <Text weight="semibold" color="textMuted" className="min-w-3.5 text-center">
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <Blocks tokens={item.tokens} className="flex-1 gap-1" />
        </View>
      ))}
    </View>
  );
}

function Table({ table }: { table: Tokens.Table }) {
  return (
    <ScrollView
      horizontal
      className="grow-0 rounded-field border border-border"
      contentContainerClassName="grow"
    >
      <View className="grow">
        {[table.header, ...table.rows].map((cells, rowIndex) => (
          <View
            key={rowIndex}
            className={`flex-row ${rowIndex === 0 ? 'bg-surface-muted' : 'border-t border-border'}`}
          >
            {cells.map((cell, columnIndex) => (
              <View key={columnIndex} className="w-[94px] grow p-2">
                <MarkdownText
                  tokens={cell.tokens}
                  variant="caption"
                  weight={cell.header ? 'semibold' : undefined}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
