import type { Choice } from '@daybrief/contract';
import { useFresh } from '../api/resource';
import { Card, Icon, IconButton, Loaded, Row, Screen, Scroll, Text } from '../components';
import { choices, KINDS, undoChoice } from './choices';
import { NewChoiceCard } from './NewChoiceCard';

export function ChoicesScreen() {
  const standing = useFresh(choices);
  return (
    <Screen title="Your choices" leading="back">
      <Scroll onRefresh={standing.retry}>
        <NewChoiceCard />
        <Loaded from={standing}>
          {(list) =>
            (Object.keys(KINDS) as Choice['kind'][]).map((kind) => (
              <ChoiceCard key={kind} kind={kind} list={list.filter((choice) => choice.kind === kind)} />
            ))
          }
        </Loaded>
        <Text variant="supporting" color="inkSoft">
          Choices apply from your next episode. You can also make one from a story's menu in the Player, or by tapping a
          star in Sources. Articles that you share are never muted.
        </Text>
      </Scroll>
    </Screen>
  );
}

function ChoiceCard({ kind, list }: { kind: Choice['kind']; list: Choice[] }) {
  const { heading, icon } = KINDS[kind];
  if (list.length === 0) return null;
  return (
    <Card label={heading}>
      {list.map((choice) => (
        <Row key={choice.id}>
          <Icon name={icon} size={20} />
          <Text variant="episodeTitle" weight={500} grow>
            {choice.subject}
          </Text>
          <IconButton icon="close" size={20} label={`Undo ${choice.subject}`} onPress={() => undoChoice(choice)} />
        </Row>
      ))}
    </Card>
  );
}
