import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, SPACE, themedStyles } from '../theme';
import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface MediaRowProps {
  leading: ReactNode;
  title: string;
  detail?: string;
  detailColor?: ColorName;
  /** Inside a card, which has its own padding. */
  inset?: boolean;
  /** The trailing controls. */
  children?: ReactNode;
}

export function MediaRow({ leading, title, detail, detailColor = 'inkSoft', inset, children }: MediaRowProps) {
  const styles = useStyles();
  return (
    <View style={inset ? styles.inset : styles.media}>
      {leading}
      <View style={styles.text}>
        <Text variant={inset ? 'episodeTitle' : 'rowTitle'} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="supporting" color={detailColor} numberOfLines={detailColor === 'danger' ? 3 : 1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function LinkRow({
  icon,
  title,
  summary,
  onPress,
}: {
  icon: IconName;
  title: string;
  summary: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable label={`${title}, ${summary}`} onPress={onPress} style={styles.link}>
      <Icon name={icon} />
      <View style={styles.text}>
        <Text variant="cardTitle" weight={500}>
          {title}
        </Text>
        <Text color="inkSoft">{summary}</Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function SwitchRow({
  icon,
  title,
  detail,
  ...switching
}: Omit<ComponentProps<typeof Toggle>, 'label'> & { icon: IconName; title: string; detail: string }) {
  const styles = useStyles();
  return (
    <View style={styles.inset}>
      <IconTile name={icon} />
      <View style={styles.text}>
        <Text variant="episodeTitle" weight={500}>
          {title}
        </Text>
        <Text variant="supporting" color="inkSoft">
          {detail}
        </Text>
      </View>
      <Toggle label={title} {...switching} />
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const line = { flexDirection: 'row', alignItems: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  media: {
    ...line,
    minHeight: 72,
    gap: SPACE.lg,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  inset: { ...line, minHeight: 52, gap: SPACE.md },
  link: { ...line, minHeight: 72, gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
  controls: line,
  divider: { height: 1, backgroundColor: colors.rule },
}));
