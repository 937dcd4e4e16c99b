import type { Product, ServerInfo } from '@daybrief/contract';
import { View } from 'react-native';
import { Icon, openPage, Row, Text, Touchable } from '../components';
import { RADIUS, SPACE, TOUCH_TARGET, themedStyles } from '../theme';

const PERIODS = { monthly: 'month', yearly: 'year' } as const;

interface Props {
  plan: Product;
  server?: ServerInfo;
  selected: boolean;
  onSelect: () => void;
}

/** The links sit beside the choice and not inside it, so that a screen reader can reach them. */
export function PlanCard({ plan, server, selected, onSelect }: Props) {
  const styles = useStyles();
  const includes = `${plan.premiumPerWeek} premium-voice and ${plan.defaultPerWeek} default-voice episodes per week`;
  const price = `${plan.price} per ${PERIODS[plan.period]}, billed ${plan.period}`;
  return (
    <View style={[styles.card, selected && styles.selected]}>
      <Touchable
        role="radio"
        label={`${plan.name}, ${price}, ${includes}`}
        aria-checked={selected}
        onPress={onSelect}
        style={styles.choice}
      >
        <Row>
          <Text variant="rowTitle" grow>
            {plan.name}
          </Text>
          <Icon
            name={selected ? 'check-circle' : 'radio-button-unchecked'}
            size={20}
            color={selected ? 'accent' : 'edge'}
          />
        </Row>
        <Text variant="episodeTitle" color="accent">
          {price}
        </Text>
        <Text variant="supporting">{includes}</Text>
      </Touchable>
      <Row gap="xs" wrap style={styles.terms}>
        <Text variant="meta" color="inkSoft" grow style={styles.renewal}>
          Renews automatically each {PERIODS[plan.period]} until you cancel.
        </Text>
        {server && <PageLink label="Terms" url={server.termsUrl} />}
        {server && <PageLink label="Privacy" url={server.privacyUrl} />}
      </Row>
    </View>
  );
}

function PageLink({ label, url }: { label: string; url: string }) {
  const styles = useStyles();
  return (
    <Touchable role="link" label={label} onPress={() => openPage(url)} style={styles.link}>
      <Text variant="meta" weight={600} color="accent" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderWidth: 1.5, borderColor: colors.edgeSoft, borderRadius: RADIUS.tile },
  selected: { borderColor: colors.accent, backgroundColor: colors.chrome },
  choice: { gap: 2, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  terms: { paddingLeft: SPACE.lg, paddingRight: SPACE.md, paddingVertical: SPACE.xs },
  renewal: { minWidth: 140 },
  link: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
