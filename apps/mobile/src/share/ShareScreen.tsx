import { useEffect, useState } from 'react';
import { call, FETCHING_CALL_MS } from '../api/call';
import { Button, Card, EmptyState, IconTile, MediaRow, Screen, Scroll, Text, toast } from '../components';
import { useLeave } from '../navigation/useLeave';
import { useOnline } from '../network/connectivity';
import { ApiError, ignoreApiError } from '../network/error';
import { useSession } from '../session/store';
import { type Article, useIncomingShare } from './incoming';
import { nameOf, shareArticle } from './queue';

export function ShareScreen() {
  const article = useIncomingShare((state) => state.article);
  useEffect(() => () => void useIncomingShare.setState({ article: null }), []);
  return (
    <Screen title="Share" leading="close">
      {article ? (
        <SharedArticle key={article.url} article={article} />
      ) : (
        <EmptyState icon="link" title="Nothing to add" body="Share an article to Daybrief from any other app." />
      )}
    </Screen>
  );
}

function SharedArticle({ article }: { article: Article }) {
  const online = useOnline();
  const leave = useLeave();
  const [page, setPage] = useState<{ url: string; title: string }>();
  const [refusal, setRefusal] = useState<string>();
  const { url, text = url } = article;
  const shown = { url: page?.url ?? url, title: article.title ?? page?.title };

  useEffect(() => {
    const options = { quiet: true, timeoutMs: FETCHING_CALL_MS };
    call('previewSharedItem', { body: { url: text } }, options).then(setPage, (error: unknown) =>
      error instanceof ApiError && error.code === 'unreadable_page' ? setRefusal(error.message) : ignoreApiError(error),
    );
  }, [text]);

  async function add() {
    const outcome = await shareArticle({ ...article, title: shown.title });
    if (typeof outcome === 'object') {
      setRefusal(outcome.refusal);
      return toast(`${nameOf(shown)} was not added.`, 'error');
    }
    if (!useSession.getState().token) return toast('Saved. It will be sent when you sign in again.', 'info');
    if (outcome === 'sent') toast('Added to your next episode');
    else toast('Saved. It will be sent as soon as the server can be reached.', 'info');
    leave();
  }

  return (
    <Scroll>
      <Card>
        <MediaRow
          inset
          leading={<IconTile name={refusal ? 'link-off' : 'link'} size={48} />}
          title={nameOf(shown)}
          detail={shown.url}
        />
        {refusal && (
          <Text role="alert" color="danger">
            This can't be added. {refusal}
          </Text>
        )}
      </Card>
      <Button kind={refusal ? 'secondary' : 'primary'} icon="playlist-add" label="Add to next episode" onPress={add} />
      {!refusal && (
        <Text variant="supporting" color="inkSoft" center>
          {online
            ? 'Shared articles are told first.'
            : 'It will be kept on this device, and sent when the app next opens online.'}
        </Text>
      )}
    </Scroll>
  );
}
