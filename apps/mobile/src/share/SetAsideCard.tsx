import { useCached } from '../api/resource';
import { Card, IconButton, ReasonRow, toast } from '../components';
import type { Article } from './incoming';
import { deleteSharedItem, nameOf, shareArticle, sharedItems, unqueue, useShareQueue } from './queue';

/** Shares that cannot be told: those that an episode set aside, and those that were refused while nobody was looking. */
export function SetAsideCard() {
  const held = useCached(sharedItems) ?? [];
  const queued = useShareQueue((state) => state.items);
  const rows = [
    ...held.map((item) => ({ item, reason: item.setAsideReason, remove: () => deleteSharedItem(item) })),
    ...queued.map((item) => ({ item, reason: item.refusal, remove: () => unqueue(item.id) })),
  ].flatMap(({ reason, ...row }) => (reason ? [{ ...row, reason }] : []));
  if (rows.length === 0) return null;
  return (
    <Card label="Shared, but set aside">
      {rows.map(({ item, reason, remove }) => (
        <ReasonRow key={item.id} title={nameOf(item)} reason={reason}>
          <IconButton icon="refresh" size={20} label={`Try ${nameOf(item)} again`} onPress={() => tryAgain(item)} />
          <IconButton icon="close" size={20} label={`Remove ${nameOf(item)}`} onPress={remove} />
        </ReasonRow>
      ))}
    </Card>
  );
}

async function tryAgain(article: Article): Promise<void> {
  const outcome = await shareArticle(article);
  if (typeof outcome === 'object') toast(outcome.refusal, 'error');
}
