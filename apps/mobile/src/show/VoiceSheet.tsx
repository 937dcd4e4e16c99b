import { VOICE_IDS, VOICES, type VoiceId } from '@daybrief/contract';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCached } from '../api/resource';
import { Badge, FieldError, Icon, IconButton, type IconName, Row, Sheet, Text, Touchable } from '../components';
import { openUpgrade } from '../navigation/navigate';
import { playVoiceSample, stopVoiceSample, useVoiceSample } from '../playback/voiceSample';
import { usePlan } from '../session/store';
import { SPACE } from '../theme';
import { voices } from './data';
import { isVoiceLocked } from './draft';

/** A role in the show, and the voices that fill it. */
export interface Seat {
  title: string;
  chosen: VoiceId[];
  /** The host's voice, which no other seat may have. */
  taken?: VoiceId;
  several?: boolean;
  problem?: string;
  onPick: (voice: VoiceId) => void;
}

export function VoiceSheet({ seat, onClose }: { seat: Seat; onClose: () => void }) {
  const plan = usePlan();
  useEffect(() => {
    void voices.refresh({ quiet: true });
    return () => void stopVoiceSample();
  }, []);

  function pick(voice: VoiceId) {
    const locked = isVoiceLocked(voice, plan) && !seat.chosen.includes(voice);
    if (locked || !seat.several) onClose();
    if (locked) openUpgrade('limit_voices');
    else seat.onPick(voice);
  }

  return (
    <Sheet visible title={seat.title} onClose={onClose}>
      {VOICE_IDS.map((voice) => (
        <VoiceRow
          key={voice}
          voice={voice}
          seat={seat}
          locked={isVoiceLocked(voice, plan)}
          onPress={() => pick(voice)}
        />
      ))}
      <View style={styles.problem}>
        <FieldError message={seat.problem} />
      </View>
    </Sheet>
  );
}

function markFor(selected: boolean, several?: boolean): IconName {
  if (several) return selected ? 'check-box' : 'check-box-outline-blank';
  return selected ? 'radio-button-checked' : 'radio-button-unchecked';
}

function VoiceRow({
  voice,
  seat,
  locked,
  onPress,
}: {
  voice: VoiceId;
  seat: Seat;
  locked: boolean;
  onPress: () => void;
}) {
  const { name, description, tier } = VOICES[voice];
  const selected = seat.chosen.includes(voice);
  const taken = seat.taken === voice;
  const detail = taken ? 'Already the host' : description;
  return (
    <Row style={styles.row}>
      <Touchable
        role={seat.several ? 'checkbox' : 'radio'}
        label={`${name}, ${detail}${tier === 'premium' ? ', premium' : ''}`}
        aria-checked={selected}
        disabled={taken}
        onPress={onPress}
        style={styles.choice}
      >
        <Icon
          name={locked && !selected ? 'lock' : markFor(selected, seat.several)}
          color={selected ? 'accent' : 'inkSoft'}
        />
        <View style={styles.text}>
          <Row gap="sm" wrap>
            <Text variant="cardTitle">{name}</Text>
            {tier === 'premium' && <Badge label="Premium" />}
          </Row>
          <Text variant="supporting" color="inkSoft">
            {detail}
          </Text>
        </View>
      </Touchable>
      <PreviewButton voice={voice} />
    </Row>
  );
}

function PreviewButton({ voice }: { voice: VoiceId }) {
  const url = useCached(voices)?.find(({ id }) => id === voice)?.sampleUrl;
  const playing = useVoiceSample((state) => state.url === url);
  return (
    <IconButton
      icon={playing ? 'stop-circle' : 'play-circle-outline'}
      size={30}
      color="accent"
      label={`${playing ? 'Stop' : 'Preview'} ${VOICES[voice].name}`}
      disabled={!url}
      onPress={() => (playing || !url ? stopVoiceSample() : playVoiceSample(url))}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.xl, paddingRight: SPACE.sm },
  choice: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  text: { flex: 1, paddingVertical: SPACE.xs },
  problem: { paddingHorizontal: SPACE.xl },
});
