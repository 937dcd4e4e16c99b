import { MAX_FEEDBACK_LENGTH } from '@daybrief/contract';
import { Button, Card, Field, IconButton, Row, Text } from '../components';
import { OfferButtons } from '../steering/OfferButtons';
import { themedStyles } from '../theme';
import { dictateAfter, sendFeedback, typeFeedback, useFeedbackDraft } from './draft';
import { useDictation } from './useDictation';

export function FeedbackCard() {
  const styles = useStyles();
  const text = useFeedbackDraft((state) => state.text);
  const dictation = useDictation();
  const { listening } = dictation;

  function type(typed: string) {
    dictation.cancel();
    typeFeedback(typed);
  }
  function send() {
    dictation.cancel();
    return sendFeedback();
  }

  return (
    <Card label="Feedback">
      {/* Under Send, they would be below the end of the screen. */}
      <OfferButtons />
      <Field
        multiline
        label="What would make your show better?"
        maxLength={MAX_FEEDBACK_LENGTH}
        value={text}
        onChangeText={type}
      />
      <Row gap="sm">
        <Text variant="meta" color="inkSoft" grow>
          {listening
            ? 'Listening…'
            : `${text.length.toLocaleString('en-US')} / ${MAX_FEEDBACK_LENGTH.toLocaleString('en-US')}`}
        </Text>
        {dictation.available && (
          <IconButton
            icon="mic"
            label={listening ? 'Stop dictating' : 'Dictate'}
            color={listening ? 'accentInk' : 'inkSoft'}
            style={listening && styles.listening}
            onPress={listening ? dictation.stop : () => dictation.start((utterance) => dictateAfter(text, utterance))}
          />
        )}
        <Button kind="secondary" label="Send" disabled={!text.trim()} onPress={send} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  listening: { backgroundColor: colors.accent },
}));
