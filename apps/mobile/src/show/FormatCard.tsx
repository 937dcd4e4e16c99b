import { type ShowFormat, showFormatSchema } from '@daybrief/contract';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile, type IconName, IconTile, Section, Text } from '../components';
import { SPACE } from '../theme';
import type { ShowCardProps } from './data';
import { withFormat } from './draft';
import { FORMAT_NAMES } from './wording';

const FORMATS: Record<ShowFormat, { icon: IconName; hint: string }> = {
  solo: { icon: 'person', hint: 'One narrator' },
  duo: { icon: 'people', hint: 'They banter' },
  guest: { icon: 'record-voice-over', hint: 'Changes daily' },
};

export function FormatCard({ show, onChange }: ShowCardProps) {
  return (
    <Section label="Format">
      <View role="radiogroup" aria-label="Format" style={styles.tiles}>
        {showFormatSchema.options.map((format) => (
          <ChoiceTile
            key={format}
            label={`${FORMAT_NAMES[format]}: ${FORMATS[format].hint}`}
            selected={format === show.format}
            onPress={() => onChange(withFormat(show, format))}
            style={styles.tile}
          >
            <IconTile name={FORMATS[format].icon} size={44} round />
            <Text weight={600} center style={styles.name}>
              {FORMAT_NAMES[format]}
            </Text>
            <Text variant="meta" color="inkSoft" center>
              {FORMATS[format].hint}
            </Text>
          </ChoiceTile>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACE.sm },
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: SPACE.sm, paddingTop: SPACE.xl },
  name: { marginTop: SPACE.xs },
});
