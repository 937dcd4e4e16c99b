import { useEffect, useState } from 'react';
import { call, FETCHING_CALL_MS } from '../api/call';
import { useOnline } from '../api/connectivity';
import { ignoreApiError } from '../api/error';
import { Button, Card, EmptyState, IconTile, MediaRow, Screen, Scroll, Text, toast } from '../components';
import { goBack } from '../navigation/moves';
import { hostOf } from '../sources/rules';
import { type Article, useIncomingShare } from './incoming';
import { shareArticle } from './queue';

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

/** The title that came with the share, or else the one that the server reads from the page. */
function usePageTitle({ url, title }: Article): string | undefined {
  const [fetched, setFetched] = useState<string>();
  useEffect(() => {
    if (title) return;
    const options = { quiet: true, timeoutMs: FETCHING_CALL_MS };
    call('previewSharedItem', { body: { url } }, options).then((page) => setFetched(page.title), ignoreApiError);
  }, [url, title]);
  return title ?? fetched;
}

function SharedArticle({ article }: { article: Article }) {
  const online = useOnline();
  const title = usePageTitle(article);

  async function add() {
    const outcome = await shareArticle({ url: article.url, title });
    if (outcome === 'refused') return;
    if (outcome === 'sent') toast('Added to your next episode');
    else toast('Saved. It will be sent when the app next opens online.', 'info');
    goBack();
  }

  return (
    <Scroll>
      <Card>
        <MediaRow
          inset
          leading={<IconTile name="link" size={48} />}
          title={title ?? hostOf(article.url)}
          detail={article.url}
        />
      </Card>
      <Button icon="playlist-add" label="Add to next episode" onPress={add} />
      <Text variant="supporting" color="inkSoft" center>
        {online
          ? 'Shared articles are told first.'
          : 'It will be kept on this device, and sent when the app next opens online.'}
      </Text>
    </Scroll>
  );
}
