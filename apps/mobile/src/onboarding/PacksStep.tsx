import { type Catalog, type Pack, type Source, TOPIC_NAMES, type Topic } from '@daybrief/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFresh } from '../api/resource';
import {
  Chip,
  ChoiceTile,
  type IconName,
  IconTile,
  Loaded,
  MediaRow,
  Row,
  Section,
  Spinner,
  useBusy,
} from '../components';
import { usePlan } from '../session/store';
import { addSource, catalog, deleteSource, sources } from '../sources/data';
import { packContents } from '../sources/rules';
import { useSingleTap } from '../sources/useSingleTap';
import { SPACE } from '../theme';

const TOPIC_ICONS: Record<Topic, IconName> = {
  world: 'public',
  politics: 'account-balance',
  tech: 'memory',
  business: 'trending-up',
  science: 'science',
  sports: 'sports-soccer',
  food: 'restaurant',
  'personal-finance': 'savings',
};

export function PacksStep() {
  const listed = useFresh(catalog);
  const mine = useFresh(sources).data ?? [];
  const [topics, setTopics] = useState<Topic[]>([]);
  const toggle = (topic: Topic) =>
    setTopics(topics.includes(topic) ? topics.filter((other) => other !== topic) : [...topics, topic]);
  return (
    <Loaded from={listed}>
      {(all) => (
        <>
          <Row wrap gap="sm" style={styles.topics}>
            {[...new Set(all.packs.map(({ topic }) => topic))].map((topic) => (
              <Chip
                key={topic}
                label={TOPIC_NAMES[topic]}
                selected={topics.includes(topic)}
                onPress={() => toggle(topic)}
              />
            ))}
          </Row>
          <Section label="Starter packs">
            {all.packs
              .filter(({ topic }) => topics.length === 0 || topics.includes(topic))
              .map((pack) => (
                <PackTile key={pack.id} pack={pack} all={all} mine={mine} />
              ))}
          </Section>
        </>
      )}
    </Loaded>
  );
}

function PackTile({ pack, all, mine }: { pack: Pack; all: Catalog; mine: Source[] }) {
  const [busy, run] = useBusy();
  const once = useSingleTap();
  const { offered, held, added } = packContents(pack, all, mine, usePlan());
  const count = `${offered.length} ${offered.length === 1 ? 'source' : 'sources'}`;
  const toggle = () => (added ? Promise.all(held.map(deleteSource)) : addSource({ kind: 'pack', packId: pack.id }));
  return (
    <ChoiceTile
      role="checkbox"
      label={`${pack.title} pack, ${count}`}
      selected={added}
      onPress={() => once(() => run(toggle))}
    >
      <MediaRow
        inset
        leading={<IconTile name={TOPIC_ICONS[pack.topic]} size={44} round />}
        title={pack.title}
        detail={`${count} · ${offered.map(({ title }) => title).join(', ')}`}
      >
        {busy && <Spinner />}
      </MediaRow>
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  topics: { rowGap: 0, marginVertical: -SPACE.xs },
});
