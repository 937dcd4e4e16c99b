import { StyleSheet, View } from 'react-native';
import { Icon, isWebAddress, openPage, Row, Text, Touchable } from '../components';
import { clockTime } from '../episodes/format';
import { noteStarts, spokenAt } from '../episodes/outline';
import type { Script } from '../episodes/scripts';
import { playFrom } from '../playback/controls';
import { usePlace } from '../playback/positions';
import { StoryMenuButton } from '../steering/StoryMenu';
import { CENTERED, RADIUS, SPACE, TOUCH_TARGET } from '../theme';

export function ShowNotes({ episodeId, script, ink }: { episodeId: string; script: Script; ink: string }) {
  const starts = noteStarts(script);
  const currentSec = usePlace(episodeId, ({ positionSec }) => starts[spokenAt(starts, positionSec)] ?? -1);
  if (script.showNotes.length === 0) {
    return (
      <Text color="inkSoft" center style={styles.none}>
        This episode cites no sources.
      </Text>
    );
  }

  return (
    <View style={styles.list}>
      {script.showNotes.map(({ title, url, sourceTitle }, index) => {
        const startSec = starts[index] ?? 0;
        const isCurrent = startSec === currentSec;
        return (
          <Row
            key={`${startSec} ${sourceTitle} ${url} ${title}`}
            gap="xs"
            style={[styles.note, isCurrent && { backgroundColor: `${ink}1F` }]}
          >
            <Touchable
              label={`Play from ${clockTime(startSec)}: ${title}, ${sourceTitle}`}
              namedByText
              aria-current={isCurrent}
              onPress={() => playFrom(episodeId, startSec)}
              style={styles.text}
            >
              <Text variant="episodeTitle">{title}</Text>
              <Text variant="supporting" color="inkSoft" numberOfLines={1}>
                {clockTime(startSec)} · {sourceTitle}
              </Text>
            </Touchable>
            {isWebAddress(url) && (
              <Touchable
                role="link"
                label={`Read at ${sourceTitle}: ${title}`}
                onPress={() => openPage(url)}
                style={styles.link}
              >
                <Icon name="open-in-new" size={20} ink={ink} />
              </Touchable>
            )}
            <StoryMenuButton story={{ title, url, sourceTitle, episodeId, note: index, startSec }} ink={ink} />
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md, paddingTop: SPACE.sm },
  none: { padding: SPACE.xxl },
  note: { borderRadius: RADIUS.field },
  text: { flex: 1, gap: 2, paddingHorizontal: SPACE.md, paddingVertical: 10 },
  link: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
