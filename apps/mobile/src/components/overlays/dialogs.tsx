import { Refusal } from '@betimes/shared/refusal';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { DatePickerProps } from '../../device/views';
import { useServices } from '../../store/services';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { FieldError } from '../FieldNotes';
import type { IconName } from '../Icon';
import { Input, type InputProps } from '../Input';
import { Row, RowGroup } from '../Rows';
import { Paragraph } from '../Section';
import type { Action } from '../Control';
import { showSheet } from './overlays';

/** Puts the keyboard away and shows a sheet. Resolves undefined if the sheet is dismissed. */
export function ask<Result>(
  title: string,
  render: (close: (result?: Result) => void) => ReactNode,
) {
  Keyboard.dismiss();
  return showSheet(title, render);
}

/** A sheet's explanation. */
export function SheetText({ children }: { children: ReactNode }) {
  return <Paragraph ink="muted">{children}</Paragraph>;
}

interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Asks before something is destroyed. */
export async function confirm({
  title,
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
}: Confirmation): Promise<boolean> {
  const answer = await ask<true>(title, (close) => (
    <>
      <SheetText>{body}</SheetText>
      <Button kind="danger" label={confirmLabel} onPress={() => close(true)} />
      <Button label={cancelLabel} onPress={close} />
    </>
  ));
  return answer ?? false;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon: IconName | React.JSX.Element;
  hint?: string;
  danger?: boolean;
  selected?: boolean;
  isAction?: boolean;
}

export function choose<Value>(title: string, choices: Choice<Value>[]): Promise<Value | undefined> {
  return ask<Value>(title, (close) => (
    <RowGroup>
      {choices.map(({ value, ...row }, index) => (
        <Row key={index} {...row} onPress={() => close(value)} />
      ))}
    </RowGroup>
  ));
}

export type MenuAction = Omit<Choice<never>, 'value'> & Action;

/** Offers actions, and runs the chosen one once the sheet is closing. */
export async function showMenu(title: string, actions: MenuAction[]): Promise<void> {
  const chosen = await choose(
    title,
    actions.map((action) => ({ ...action, value: action, isAction: true })),
  );
  await chosen?.onPress();
}

/** What a prompt makes of its text: a value, or the words to show beside the field. */
export type Checked<Value> = { value: Value } | { error: string };

/** Converts a save into a prompt result. An error other than a Refusal shows `fallbackMessage`. */
export async function toPromptResult<Value>(
  save: Promise<Value>,
  fallbackMessage: string,
): Promise<Checked<Value>> {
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
  check(text: string): Checked<Value> | Promise<Checked<Value>>;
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

  async function submit() {
    const result = await check(text);
    if ('error' in result) setError(result.error);
    else onDone(result.value);
  }
  function edit(typed: string) {
    setText(typed);
    setError(undefined);
  }

  return (
    <>
      <Input
        autoFocus
        value={text}
        onChangeText={edit}
        onSubmitEditing={submit}
        invalid={!!error}
        {...input}
      />
      <FieldError message={error} />
      {children}
      <Button kind="main" label={submitLabel} onPress={submit} />
    </>
  );
}

/** Asks for one line of text, until `check` accepts it. */
export function prompt<Value>(
  title: string,
  props: Omit<PromptProps<Value>, 'onDone'>,
): Promise<Value | undefined> {
  return ask<Value>(title, (close) => <Prompt {...props} onDone={close} />);
}

type WhenProps = Pick<DatePickerProps, 'mode' | 'label' | 'value'> & {
  canClear: boolean;
  onDone(value: string | null): void;
};

function WhenPicker({ value: initial, canClear, onDone, ...picker }: WhenProps) {
  const { DatePicker } = useServices().device.views;
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(initial);
  return (
    <>
      <DatePicker
        {...picker}
        value={value}
        onChange={setValue}
        scheme={scheme}
        accentColor={colors.calm.text}
      />
      <Button kind="main" label="Done" onPress={() => onDone(value)} />
      {canClear && <Button kind="link" label="Clear date" onPress={() => onDone(null)} />}
    </>
  );
}

/** Asks for a date or a time, starting from `value`. Resolves null if the owner clears it. */
export function pickWhen(
  mode: DatePickerProps['mode'],
  label: string,
  value: string,
  canClear = false,
) {
  return ask<string | null>(label, (close) => (
    <WhenPicker mode={mode} label={label} value={value} canClear={canClear} onDone={close} />
  ));
}
