import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { isTooLong, type TextRule } from '~/lib/sightings/limits';
import { describeError } from '~/stores/describe-error';
import { closeSheet, openSheet } from '~/stores/sheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props extends Pick<TextInputProps, 'placeholder' | 'keyboardType' | 'autoCorrect'> {
  label: string;
  initial?: string;
  rule?: TextRule;
  submitLabel: string;
  /** Whatever it throws is shown beside the field, and the sheet stays open. */
  submit: (text: string) => Promise<unknown>;
}

function TextPrompt({ label, initial = '', rule, submitLabel, submit, ...input }: Props) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();

  const send = () => {
    if (rule && isTooLong(text, rule)) return;
    submit(text).then(closeSheet, (failure: unknown) => setError(describeError(failure)));
  };

  return (
    <>
      <Text tone="muted">{label}</Text>
      <TextField
        autoFocus
        aria-label={label}
        value={text}
        rule={rule}
        error={error}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={send}
        {...input}
      />
      <Button label={submitLabel} onPress={send} />
    </>
  );
}

export const askText = (title: string, prompt: Props): void =>
  openSheet({ title, content: <TextPrompt {...prompt} /> });
