import type { EndpointReply, NoteItem, StoryAddress } from '@daybrief/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../api/call';
import { useCached } from '../api/resource';
import { Divider, Icon, type IconName, isWebAddress, Sheet, SheetRow, Spinner, Touchable, toast } from '../components';
import { ignoreApiError } from '../network/error';
import { ReadInFullPrompt } from '../readInFull/ReadInFull';
import { savedStories, saveStory, unsaveStory } from '../saved/data';
import { shareLink } from '../saved/shareLink';
import { CENTERED, TOUCH_TARGET } from '../theme';
import { choices, choose, confirmationOf, KINDS, undoChoice } from './choices';

type Story = NoteItem & StoryAddress & { startSec: number };

export function StoryMenuButton({ story, ink }: { story: Story; ink: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable label={`Options for ${story.title}`} onPress={() => setOpen(true)} style={styles.button}>
        <Icon name="more-vert" size={20} ink={ink} />
      </Touchable>
      {isOpen && <StoryMenu story={story} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A sheet grows upwards, so rows that wait for the server come first, and none moves under a thumb. */
function StoryMenu({ story, onClose }: { story: Story; onClose: () => void }) {
  const { episodeId, note, startSec, title, url } = story;
  const options = useStoryOptions(story);
  const saved = useCached(savedStories)?.find((other) => other.episodeId === episodeId && other.note === note);
  const chosen = useCached(choices)?.find(({ subject }) => subject === title);
  const [page, setPage] = useState<'menu' | 'mute' | 'read'>('menu');

  /** The sheet closes first, because it would cover the toast. */
  function row(icon: IconName, label: string, action: () => unknown, done?: string) {
    async function press() {
      onClose();
      await action();
      if (done) toast(done);
    }
    return <SheetRow key={label} icon={icon} label={label} onPress={() => void press().catch(ignoreApiError)} />;
  }

  function likeRow(kind: 'more' | 'less') {
    const { icon, verb } = KINDS[kind];
    return chosen?.kind === kind
      ? row('undo', `Undo ${kind} like this`, () => undoChoice(chosen), 'Undone')
      : row(
          icon,
          `${verb} like this`,
          () => choose({ kind, story: { episodeId, note } }),
          `You'll hear ${kind} like this`,
        );
  }

  function muteRow(subject: string) {
    const mute = { kind: 'mute', subject } as const;
    return row(KINDS.mute.icon, `Mute ${subject}`, () => choose(mute), confirmationOf(mute));
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {page === 'menu' && (
        <>
          {options?.piece && (
            <SheetRow icon="record-voice-over" label="Read it in full" onPress={() => setPage('read')} />
          )}
          {likeRow('more')}
          {likeRow('less')}
          <SheetRow icon={KINDS.mute.icon} label="Mute…" onPress={() => setPage('mute')} />
          <Divider />
          {saved
            ? row('bookmark', 'Remove from saved', () => unsaveStory(saved), 'Removed from saved')
            : row(
                'bookmark-border',
                'Save for later',
                () => saveStory({ episodeId, note, startSec }),
                'Saved in your Library',
              )}
          {isWebAddress(url) && row('share', 'Share link', () => shareLink(title, url))}
        </>
      )}
      {page === 'mute' && (
        <>
          {options ? options.subjects.map(muteRow) : <Spinner />}
          {row('edit', 'Type a word to mute', () => router.navigate('/choices'))}
        </>
      )}
      {page === 'read' && options?.piece && <ReadInFullPrompt piece={options.piece} onClose={onClose} />}
    </Sheet>
  );
}

/** Undefined until the server answers, and empty if it cannot be reached. */
function useStoryOptions({ episodeId, note }: StoryAddress) {
  const [options, setOptions] = useState<EndpointReply<'getStoryOptions'>>();
  useEffect(() => {
    const quietly = { quiet: true };
    void choices.refresh(quietly);
    void savedStories.refresh(quietly);
    call('getStoryOptions', { params: { id: episodeId }, query: { note } }, quietly)
      .catch(ignoreApiError)
      .then((answer) => setOptions(answer ?? { subjects: [], piece: null }));
  }, [episodeId, note]);
  return options;
}

const styles = StyleSheet.create({ button: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET } });
