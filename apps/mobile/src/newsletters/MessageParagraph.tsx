import type { Paragraph } from '@daybrief/contract';
import { type ExternalPathString, Link } from 'expo-router';
import { isWebAddress, Text } from '../components';
import { SPACE, themedStyles } from '../theme';

export function MessageParagraph({ isHeading, spans }: Paragraph) {
  const styles = useStyles();
  return (
    <Text selectable variant={isHeading ? 'listHeading' : 'reading'} style={styles.paragraph}>
      {spans.map(({ text, href = null }, index) =>
        isWebAddress(href) ? (
          // biome-ignore lint/suspicious/noArrayIndexKey: the words of a paragraph never move
          <Link key={index} href={href as ExternalPathString} target="_blank" rel="noreferrer" style={styles.link}>
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  paragraph: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
