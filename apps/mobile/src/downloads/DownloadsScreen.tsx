import { useState } from 'react';
import { Button, Card, confirm, LinkRow, Screen, Scroll, Sheet, SheetRow, SwitchRow, Text } from '../components';
import { removeDownload } from './actions';
import { downloadedIds, useDownloadSettings, useDownloads } from './store';

const KEEP_CHOICES = [5, 10, 20, 50, 100];

async function removeAll() {
  const isSure = await confirm({
    title: 'Remove all downloads?',
    body: 'The episodes stay in your Library, and need a connection to play.',
    confirmLabel: 'Remove',
  });
  if (isSure) await Promise.all(downloadedIds(useDownloads.getState()).map(removeDownload));
}

export function DownloadsScreen() {
  const settings = useDownloadSettings();
  const change = useDownloadSettings.setState;
  const count = useDownloads((downloads) => downloadedIds(downloads).length);
  const [isChoosing, setChoosing] = useState(false);

  return (
    <Screen title="Downloads" leading="back">
      <Scroll>
        <Card label="Automatic downloads">
          <SwitchRow
            icon="file-download"
            title="Newest episode"
            detail="And the one you play, for offline"
            value={settings.automatic}
            onChange={(automatic) => change({ automatic })}
          />
          <SwitchRow
            icon="wifi"
            title="Only on Wi-Fi"
            detail="Saves mobile data"
            value={settings.wifiOnly}
            onChange={(wifiOnly) => change({ wifiOnly })}
          />
          <SwitchRow
            icon="auto-delete"
            title="Delete when played"
            detail="Saves space"
            value={settings.deleteWhenPlayed}
            onChange={(deleteWhenPlayed) => change({ deleteWhenPlayed })}
          />
        </Card>
        <Card style={{ padding: 0 }}>
          <LinkRow
            icon="inventory-2"
            title="Keep"
            summary={`The newest ${settings.keep}, and any that you download yourself`}
            onPress={() => setChoosing(true)}
          />
        </Card>
        <Card label="On this device">
          <Text color="inkSoft">
            {count === 0
              ? 'Nothing is downloaded. Download an episode from its menu in the Library.'
              : `${count} ${count === 1 ? 'episode is' : 'episodes are'} ready to play offline.`}
          </Text>
          {count > 0 && <Button kind="destructive" label="Remove all downloads" onPress={removeAll} />}
        </Card>
      </Scroll>
      <Sheet visible={isChoosing} title="Automatic downloads kept" onClose={() => setChoosing(false)}>
        {KEEP_CHOICES.map((keep) => (
          <SheetRow
            key={keep}
            label={`The newest ${keep}`}
            selected={keep === settings.keep}
            onPress={() => {
              change({ keep });
              setChoosing(false);
            }}
          />
        ))}
      </Sheet>
    </Screen>
  );
}
