import { useState } from 'react';
import { Button } from '../../components/Button';
import { Input } from '../../components/Input';
import { attempt } from '../../components/overlays/attempt';
import { ask, SheetText } from '../../components/overlays/dialogs';
import { showToast, withProgress } from '../../components/overlays/overlays';
import { Row } from '../../components/Rows';
import { NO_FILTER, setListFilter } from '../../store/listFilter';
import { useServices } from '../../store/services';
import { deleteAllData } from './changes';

const WORD = 'DELETE';

function TypedConfirmation({ onConfirm }: { onConfirm(): void }) {
  const [typed, setTyped] = useState('');
  const instruction = `Type ${WORD} to confirm`;
  return (
    <>
      <SheetText>
        Every deadline, category, file and reminder will be gone for good. {instruction}.
      </SheetText>
      <Input
        label={instruction}
        placeholder={WORD}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        kind="danger"
        label="Delete everything"
        disabled={typed.trim().toUpperCase() !== WORD}
        onPress={onConfirm}
      />
    </>
  );
}

export function DeleteAllRow() {
  const services = useServices();
  async function confirmAndDelete() {
    const isSure = await ask<true>('Delete all data?', (close) => (
      <TypedConfirmation onConfirm={() => close(true)} />
    ));
    if (!isSure) return;
    await attempt("Couldn't delete everything", async () => {
      await withProgress('Deleting everything', () => deleteAllData(services));
      setListFilter(NO_FILTER);
      showToast({ message: 'All data deleted' });
    });
  }
  return <Row danger icon="trash-outline" label="Delete all data" onPress={confirmAndDelete} />;
}
