import { Refusal } from '@betimes/shared/refusal';
import { useState, type ReactNode } from 'react';
import { Button } from '../Button';
import { FieldError } from '../FieldNotes';
import { Input, type InputProps } from '../Input';
import { ask } from './dialogs';

/** The parsed value, or the error message to show beside the field. */
export type PromptResult<Value> = { value: Value } | { error: string };

/** Converts a save into a prompt result. An error other than a Refusal shows `fallbackMessage`. */
export async function toPromptResult<Value>(
  save: Promise<Value>,
  fallbackMessage: string,
): Promise<PromptResult<Value>> {
  try {
    return { value: await save };
  } catch (error) {
    return { error: error instanceof Refusal ? error.message : fallbackMessage };
  }
}

interface PromptProps<Value> {
  input: InputProps;
  initial?: string;
  submitLabel: string;
  check(text: string): PromptResult<Value> | Promise<PromptResult<Value>>;
  onDone(value: Value): void;
  /** Shown between the field and its button. */
  children?: ReactNode;
}

export function Prompt<Value>({
  input,
  initial = '',
  submitLabel,
  check,
  onDone,
  children,
}: PromptProps<Value>) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();

  async function submitText() {
    const result = await check(text);
    if ('error' in result) setError(result.error);
    else onDone(result.value);
  }
  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  return (
    <>
      <Input
        autoFocus
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        invalid={!!error}
        {...input}
      />
      <FieldError message={error} />
      {children}
      <Button kind="main" label={submitLabel} onPress={submitText} />
    </>
  );
}

/** Asks for one line of text, until `check` accepts it. */
export function promptForText<Value>(
  title: string,
  props: Omit<PromptProps<Value>, 'onDone'>,
): Promise<Value | undefined> {
  return ask<Value>(title, (close) => <Prompt {...props} onDone={close} />);
}
