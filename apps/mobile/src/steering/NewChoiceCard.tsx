import { MAX_SUBJECT_LENGTH, type SubjectChoice, subjectChoiceSchema } from '@daybrief/contract';
import { useState } from 'react';
import { Button, Card, Chip, Field, Row, useBusy } from '../components';
import { choose, KINDS } from './choices';

export function NewChoiceCard() {
  const [kind, setKind] = useState<SubjectChoice['kind']>('mute');
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [, run] = useBusy();

  async function add() {
    // People type lists, and "Iran, Trump" as one subject would match nothing.
    const subjects = typed.split(',').filter((part) => part.trim());
    const parsed = subjectChoiceSchema.array().safeParse(subjects.map((subject) => ({ kind, subject })));
    setError(parsed.error && `Type a word, a name or a subject of up to ${MAX_SUBJECT_LENGTH} characters.`);
    if (!parsed.data) return;
    for (const choice of parsed.data) await choose(choice);
    setTyped((current) => (current === typed ? '' : current));
  }

  return (
    <Card label="Add a choice">
      <Row wrap gap="sm">
        {subjectChoiceSchema.shape.kind.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={KINDS[option].verb}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Row>
      <Field
        label="Word, name or subject"
        placeholder="Wildfires, cricket"
        enterKeyHint="done"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={() => run(add)}
      />
      <Button label="Add" disabled={!typed.trim()} onPress={add} />
    </Card>
  );
}
