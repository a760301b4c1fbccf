import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Token, Tokens } from 'react-native-marked';

import { Text } from '@/components/Text';

function parseMarkdown(markdown: string): Token[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would compile the lexer's regular expressions at app start
  const { MarkedLexer } = require('react-native-marked') as typeof import('react-native-marked');
  return MarkedLexer(markdown);
}

/** Renders bold. Any other inline token, such as a link, renders as its text. */
function renderInlineTokens(tokens: Token[] = []): ReactNode[] {
  return tokens.map((token, index) => {
    if (token.type === 'strong') {
      return (
        <Text key={index} className="font-bold leading-relaxed">
          {renderInlineTokens(token.tokens)}
        </Text>
      );
    }
    if ('tokens' in token && token.tokens) return renderInlineTokens(token.tokens);
    return 'text' in token ? token.text : token.raw;
  });
}

function MarkdownList({ list }: { list: Tokens.List }): ReactElement {
  return (
    <View role="list" className="gap-1.5">
      {list.items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text
            aria-hidden={!list.ordered}
            variant="label"
            className="min-w-4 text-center leading-relaxed text-muted"
          >
            {list.ordered ? `${index + 1}.` : '•'}
          </Text>
          <Text className="flex-1 leading-relaxed">{renderInlineTokens(item.tokens)}</Text>
        </View>
      ))}
    </View>
  );
}

function MarkdownBlock({ token }: { token: Token }): ReactElement | null {
  switch (token.type) {
    case 'space':
      return null;
    case 'heading':
      return (
        <Text variant="heading" role="heading" className="pt-3">
          {renderInlineTokens(token.tokens)}
        </Text>
      );
    case 'list':
      return <MarkdownList list={token as Tokens.List} />;
    default:
      return <Text className="leading-relaxed">{renderInlineTokens([token])}</Text>;
  }
}

/** Renders headings, paragraphs, flat lists and bold in the app's text styles. */
export function MarkdownBody({ markdown }: { markdown: string }): ReactElement {
  const tokens = useMemo(() => parseMarkdown(markdown), [markdown]);
  return (
    <View className="gap-3">
      {tokens.map((token, index) => (
        <MarkdownBlock key={index} token={token} />
      ))}
    </View>
  );
}
