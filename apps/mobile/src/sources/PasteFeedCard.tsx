import {
  ADDRESS_INPUT,
  Button,
  Card,
  Field,
  IconButton,
  InitialsArtwork,
  MediaRow,
  Spinner,
  useBusy,
} from '../components';
import { addPreviewed, checkAddress, typeAddress, usePastedFeed } from './pastedFeed';
import { hostOf } from './rules';

export function PasteFeedCard() {
  const { text, preview, problem } = usePastedFeed();
  const [checking, run] = useBusy();
  const typed = text.trim() !== '';
  const check = () => typed && run(checkAddress);
  return (
    <Card label="Paste RSS">
      <Field
        {...ADDRESS_INPUT}
        label="Feed address"
        placeholder="example.com/feed.xml"
        value={text}
        error={problem}
        onChangeText={typeAddress}
        onSubmitEditing={check}
        trailing={typed && <IconButton icon="close" size={20} label="Clear address" onPress={() => typeAddress('')} />}
      />
      {checking && <Spinner label="Checking the feed" />}
      {!checking && typed && !preview && <Button kind="secondary" label="Check feed" onPress={check} />}
      {!checking && preview && (
        <MediaRow
          inset
          leading={<InitialsArtwork name={preview.title} size={48} />}
          title={preview.title}
          detail={hostOf(preview.feedUrl)}
        >
          <Button label="Add" onPress={() => addPreviewed(preview)} />
        </MediaRow>
      )}
    </Card>
  );
}
