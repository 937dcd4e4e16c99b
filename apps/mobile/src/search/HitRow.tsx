import type { SearchHit } from '@daybrief/contract';
import { View } from 'react-native';
import { Icon, Spinner, Text, Touchable, useBusy } from '../components';
import { clockTime, shortDate } from '../episodes/format';
import { openAt } from '../playback/openAt';
import { SPACE, type TypeName, themedStyles } from '../theme';

export function HitRow({ hit }: { hit: SearchHit }) {
  const styles = useStyles();
  const [isOpening, run] = useBusy();
  const { episodeId, date, title, sourceTitle, startSec, line, matched } = hit;
  const place = [shortDate(date), clockTime(startSec), sourceTitle].filter(Boolean).join(' · ');
  return (
    <Touchable
      label={[title, line, place].filter(Boolean).join(', ')}
      namedByText
      accessibilityHint="Plays from this place"
      onPress={() => run(() => openAt(episodeId, startSec))}
      style={styles.row}
    >
      <View style={styles.text}>
        <Marked variant="episodeTitle" text={title} matched={matched} />
        {line && <Marked variant="body" text={line} matched={matched} />}
        <Text variant="meta" color="inkSoft">
          {place}
        </Text>
      </View>
      {isOpening ? <Spinner /> : <Icon name="play-circle" size={32} color="accent" />}
    </Touchable>
  );
}

function Marked({ text, matched, variant }: { text: string; matched: string[]; variant: TypeName }) {
  return (
    <Text variant={variant}>
      {[...text.matchAll(/[^ ]+| +/g)].map(({ 0: word, index }) =>
        matched.includes(word) ? (
          <Text key={index} variant={variant} weight={700} color="accent">
            {word}
          </Text>
        ) : (
          word
        ),
      )}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  text: { flex: 1, gap: SPACE.xs },
}));
