import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/ui/AppText';
import { isWebUrl } from '@/domain/urls';
import { FONTS, SPACING } from '@/lib/theme';

import type { Citation } from './CitationLink';
import { InlineCitations } from './InlineCitations';

/** Parses only the syntax that has a rule below. Anything else stays text. */
const PARSER = MarkdownIt('zero').enable(['list', 'emphasis', 'escape', 'link', 'image']);

interface CitedMarkdownProps {
  markdown: string;
  citations: Citation[];
  /** Larger type, for a text that is the screen's main content. */
  isProminent?: boolean;
}

/** Markdown with tappable [n] citations. It renders no images and opens only http(s) links. */
export function CitedMarkdown({ markdown, citations, isProminent }: CitedMarkdownProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const textStyle = isProminent ? styles.prominentText : styles.text;

  const rules: RenderRules = {
    body: renderBlock,
    paragraph: renderBlock,
    bullet_list: renderBlock,
    ordered_list: renderBlock,
    list_item: (node, children) => (
      <View key={node.key} style={styles.listItem}>
        <AppText aria-hidden color="textSecondary" style={textStyle}>
          •
        </AppText>
        <View style={styles.listItemContent}>{children}</View>
      </View>
    ),
    textgroup: (node, children) => (
      <AppText key={node.key} style={textStyle}>
        {children}
      </AppText>
    ),
    text: (node) => <InlineCitations key={node.key} text={node.content} citations={citations} />,
    strong: (node, children) => (
      <Text key={node.key} style={styles.strong}>
        {children}
      </Text>
    ),
    link: ({ key, attributes: { href } }, children) =>
      isWebUrl(href) ? (
        <Text
          key={key}
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate('Browser', { url: href, title: href })}
        >
          {children}
        </Text>
      ) : (
        <Text key={key}>{children}</Text>
      ),
    image: () => null,
    // A link around an image.
    blocklink: () => null,
  };

  function renderBlock(node: { key: string }, children: ReactNode[]): ReactNode {
    return (
      <View key={node.key} style={styles.block}>
        {children}
      </View>
    );
  }

  return (
    <Markdown markdownit={PARSER} rules={rules}>
      {markdown}
    </Markdown>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: { gap: SPACING.sm },
  text: { lineHeight: 23 },
  prominentText: { fontSize: 16, lineHeight: 25 },
  strong: { fontFamily: FONTS.semibold },
  link: { color: colors.accentText, textDecorationLine: 'underline' },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemContent: { flex: 1 },
}));
