import type { Source } from '@daybrief/contract';
import { View } from 'react-native';
import { useCached } from '../api/resource';
import { Icon, InitialsArtwork, Touchable, toast, useBusy } from '../components';
import { CENTERED, RADIUS, themedStyles } from '../theme';
import { choices, choose, undoChoice } from './choices';

/** A source's artwork with a star on its corner, since a small phone has no room for a third button in the row. */
export function FavouriteArtwork({ source }: { source: Source }) {
  const styles = useStyles();
  const [, run] = useBusy();
  const favourite = useCached(choices)?.find(({ sourceId }) => sourceId === source.id);

  async function toggle() {
    await (favourite ? undoChoice(favourite) : choose({ kind: 'favourite', sourceId: source.id }));
    toast(favourite ? 'No longer a favourite' : `You'll hear more from ${source.title}`);
  }

  return (
    <Touchable
      role="checkbox"
      label={`Favourite ${source.title}`}
      aria-checked={!!favourite}
      onPress={() => run(toggle)}
    >
      <InitialsArtwork name={source.title} />
      <View style={[styles.star, favourite && styles.lit]}>
        <Icon name={favourite ? 'star' : 'star-border'} size={18} color={favourite ? 'accentInk' : 'inkSoft'} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  star: {
    ...CENTERED,
    position: 'absolute',
    right: -8,
    bottom: -6,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.page,
    backgroundColor: colors.well,
  },
  lit: { backgroundColor: colors.accent },
}));
