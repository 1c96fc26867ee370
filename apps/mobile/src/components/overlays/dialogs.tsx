import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../Button';
import type { Action } from '../Control';
import type { IconName } from '../Icon';
import { Row, RowGroup } from '../Rows';
import { Paragraph } from '../Section';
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
