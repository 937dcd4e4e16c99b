import type { SavedStory } from '@daybrief/contract';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useFresh } from '../api/resource';
import { EmptyState, IconButton, isWebAddress, Loaded, openPage, Row, Screen, Text } from '../components';
import { shortDate } from '../episodes/format';
import { openAt } from '../playback/openAt';
import { SPACE, themedStyles } from '../theme';
import { savedStories, unsaveStory } from './data';
import { shareLink } from './shareLink';

export function SavedScreen() {
  const saved = useFresh(savedStories);
  return (
    <Screen title="Saved stories" leading="back">
      <Loaded from={saved}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="bookmark-border"
              title="No saved stories"
              body="In the Player, open a story's menu and choose Save for later."
            />
          ) : (
            <FlashList data={list} keyExtractor={({ id }) => id} renderItem={({ item }) => <SavedRow story={item} />} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function SavedRow({ story }: { story: SavedStory }) {
  const styles = useStyles();
  const { title, url, sourceTitle, episodeId, startSec, savedAt } = story;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="episodeTitle">{title}</Text>
        <Text variant="supporting" color="inkSoft">
          {sourceTitle} · Saved {shortDate(savedAt)}
        </Text>
      </View>
      <Row gap="xs" style={styles.actions}>
        {episodeId && (
          <IconButton
            icon="play-circle"
            size={32}
            color="accent"
            label={`Play ${title}`}
            onPress={() => openAt(episodeId, startSec)}
          />
        )}
        <View style={styles.gap} />
        {isWebAddress(url) && (
          <>
            <IconButton
              icon="open-in-new"
              size={20}
              label={`Read at ${sourceTitle}: ${title}`}
              onPress={() => openPage(url)}
            />
            <IconButton icon="share" size={20} label={`Share ${title}`} onPress={() => void shareLink(title, url)} />
          </>
        )}
        <IconButton
          icon="remove-circle-outline"
          size={20}
          label={`Remove ${title}`}
          onPress={() => unsaveStory(story)}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingTop: SPACE.md, borderBottomWidth: 1, borderColor: colors.rule },
  text: { gap: 2, paddingHorizontal: SPACE.lg },
  actions: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  gap: { flex: 1 },
}));
