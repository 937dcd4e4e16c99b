import { nameOfAddress } from '@daybrief/contract';
import { useEffect } from 'react';
import { useFresh } from '../api/resource';
import { Card, IconButton, IconTile, MediaRow } from '../components';
import { hostOf } from '../network/hostOf';
import { onNotice } from '../notifications/notices';
import { ReadInFullButton } from '../readInFull/ReadInFull';
import { deleteSharedItem, sharedItems, unqueue, useShareQueue } from '../share/queue';

export function SharedItemsCard() {
  const waiting = (useFresh(sharedItems).data ?? []).filter(({ setAsideReason }) => setAsideReason === null);
  const unsent = useShareQueue((state) => state.items).filter(
    ({ id, refusal }) => !refusal && !waiting.some((item) => item.id === id),
  );
  useEffect(() => onNotice(() => void sharedItems.refresh({ quiet: true })), []);
  if (waiting.length + unsent.length === 0) return null;
  return (
    <Card label="Shared for your next episode">
      {waiting.map((item) => (
        <MediaRow key={item.id} inset leading={<IconTile name="link" />} title={item.title} detail={hostOf(item.url)}>
          <ReadInFullButton piece={{ kind: 'shared', id: item.id }} title={item.title} />
          <IconButton icon="close" size={20} label={`Remove ${item.title}`} onPress={() => deleteSharedItem(item)} />
        </MediaRow>
      ))}
      {unsent.map(({ id, url, title = nameOfAddress(url) }) => (
        <MediaRow key={id} inset leading={<IconTile name="cloud-off" />} title={title} detail="Waiting to be sent">
          <IconButton icon="close" size={20} label={`Remove ${title}`} onPress={() => unqueue(id)} />
        </MediaRow>
      ))}
    </Card>
  );
}
