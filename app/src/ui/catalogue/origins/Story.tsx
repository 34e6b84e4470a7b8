import { lexer, type MarkedToken, type Token } from 'marked';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import { Row, Stack, Text } from '../../design';

// Without extensions the lexer gives only its own kinds of token.
const own = (tokens: Token[]) => tokens as MarkedToken[];

const drawEach = (tokens: Token[], draw: (token: MarkedToken) => ReactNode) =>
  own(tokens).map((token, at) => <Fragment key={at}>{draw(token)}</Fragment>);

function inline(token: MarkedToken): ReactNode {
  const words = 'tokens' in token && token.tokens ? drawEach(token.tokens, inline) : token.raw;
  if (token.type === 'escape') return token.text;
  return token.type === 'strong' || token.type === 'em' ? (
    <Span style={styles[token.type]}>{words}</Span>
  ) : (
    words
  );
}

function block(token: MarkedToken): ReactNode {
  if (token.type === 'space') return null;
  if (token.type === 'heading') {
    return (
      <Text variant="subheading" tone="accent" role="heading" aria-level={2}>
        {inline(token)}
      </Text>
    );
  }
  if (token.type !== 'list') return <Text variant="reading">{inline(token)}</Text>;
  return token.items.map((item, at) => (
    <Row key={at} gap="xs" align="flex-start">
      <Text variant="reading" tone="accent">
        {token.ordered ? `${Number(token.start) + at}.` : '•'}
      </Text>
      <Text variant="reading" flex>
        {inline(item)}
      </Text>
    </Row>
  ));
}

/** Markdown as native text: headings, paragraphs, lists and emphasis. Anything else stays words. */
export function Story({ markdown }: { markdown: string }) {
  return <Stack gap="sm">{drawEach(lexer(markdown), block)}</Stack>;
}

export function StoryOpening({ markdown }: { markdown: string }) {
  return (
    <Text tone="secondary" numberOfLines={3}>
      {drawEach(lexer(markdown).slice(0, 1), inline)}
    </Text>
  );
}

const styles = StyleSheet.create({ strong: { fontWeight: '700' }, em: { fontStyle: 'italic' } });
