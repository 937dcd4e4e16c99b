import { useState } from 'react';
import { ADDRESS_INPUT, Button, Card, Field, Text } from '../components';
import { readSignInLink } from './link';
import { signInByLink, useSignIn } from './signIn';

/** The way in when the server has no Apple sign-in, or the phone does not know its server yet. */
export function LinkForm() {
  const [text, setText] = useState('');
  const cause = useSignIn((state) => state.cause);

  async function submit() {
    const link = readSignInLink(text);
    if (link) await signInByLink(link);
    else useSignIn.setState({ cause: 'That is not a sign-in link. Paste the whole address.' });
  }

  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        Sign in with a link
      </Text>
      <Text color="inkSoft">
        Your server prints a one-time link when it starts. For a new one, run <Text weight={600}>daybrief link</Text>{' '}
        there.
      </Text>
      <Field
        {...ADDRESS_INPUT}
        label="Sign-in link"
        placeholder="Paste the link"
        value={text}
        error={cause}
        onChangeText={(typed) => {
          setText(typed);
          useSignIn.setState({ cause: null });
        }}
        onSubmitEditing={submit}
      />
      <Button label="Sign in" disabled={!text.trim()} onPress={submit} />
    </Card>
  );
}
