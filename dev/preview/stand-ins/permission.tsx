import type { Permission } from '@betimes/shared/schemas/settings';
import { showDialog } from '../phone/dialog';
import { usePhone } from '../phone/state';
import { enterForeground } from './foreground';

let openPrompt: Promise<void> | null = null;

async function ask(title: string, message: string): Promise<void> {
  // A script can set the permission while the question is up.
  const answered = new AbortController();
  const unsubscribe = usePhone.subscribe((phone, before) => {
    if (phone.permission !== before.permission) answered.abort();
  });
  const choice = await showDialog({
    title,
    content: <p>{message}</p>,
    choices: ["Don't Allow", 'Allow'],
    signal: answered.signal,
  });
  unsubscribe();
  if (choice) usePhone.setState({ permission: choice === 'Allow' ? 'granted' : 'denied' });
}

export async function requestPermission(): Promise<Permission> {
  // The iOS prompt can't be closed without an answer, so Escape brings this one back.
  while (usePhone.getState().permission === 'unknown') {
    await (openPrompt ??= ask(
      '“Betimes” Would Like to Send You Notifications',
      'Notifications may include alerts, sounds, and icon badges. You can change this in Settings.',
    ).finally(() => (openPrompt = null)));
  }
  return usePhone.getState().permission;
}

/** Resolves as soon as Settings is open, as on the phone. */
export async function openSettings(): Promise<void> {
  const state = usePhone.getState().permission === 'granted' ? 'on' : 'off';
  void ask('iOS Settings', `Notifications from Betimes are ${state}.`).then(enterForeground);
}
