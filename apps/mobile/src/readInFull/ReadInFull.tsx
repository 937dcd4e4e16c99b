import { type PieceAddress, PLAN_LIMITS } from '@daybrief/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { call } from '../api/call';
import { Button, IconButton, Sheet, Text, toast } from '../components';
import { refreshEpisodes } from '../episodes/actions';
import { usePlan } from '../session/store';
import { SPACE } from '../theme';

export function ReadInFullButton({ piece, title }: { piece: PieceAddress; title: string }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="record-voice-over"
        color="accent"
        label={`Read in full: ${title}`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={close}>
        <ReadInFullPrompt piece={piece} onClose={close} />
      </Sheet>
    </>
  );
}

/** For inside a sheet: says how long a reading may be and what it costs, before anything is spent. */
export function ReadInFullPrompt({ piece, onClose }: { piece: PieceAddress; onClose: () => void }) {
  const { maxLengthMin, onDemand } = PLAN_LIMITS[usePlan()];

  async function read() {
    // The sheet would cover a toast, or Upgrade.
    onClose();
    await call('readInFull', { body: piece });
    toast('It will be in your Library in a few minutes');
    await refreshEpisodes();
  }

  return (
    <View style={styles.prompt}>
      <Text variant="reading">
        Your host reads it word for word, for up to {maxLengthMin} minutes, as its own item in your Library.
      </Text>
      <Text color="inkSoft">
        It counts as one of your {onDemand.count} extra episodes a {onDemand.per}. Your scheduled show comes as usual.
      </Text>
      <Button icon="record-voice-over" label="Read it in full" onPress={read} />
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm } });
