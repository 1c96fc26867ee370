import { endsInCharge } from '@betimes/shared/item/kinds';
import { counted } from '@betimes/shared/words';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Input } from '../../components/Input';
import { RowGroup, SwitchRow } from '../../components/Rows';
import { ScreenBody, ScreenFooter, TopBar } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRouter, type EditorTask } from '../../store/routes';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { FilledCard, KeepTextSwitch } from '../quick-add/FilledCard';
import { TitleSuggestion } from '../quick-add/TitleSuggestion';
import { useQuickAdd } from '../quick-add/useQuickAdd';
import { BillingRows, PeriodField } from './BillingFields';
import { DateAndPrice } from './DateAndPrice';
import { DetailRows } from './DetailRows';
import type { EditorStart } from './firstDraft';
import { notesOn, type Form } from './form';
import { LengthField } from './LengthField';
import { ReminderFields } from './ReminderFields';
import { TypeTiles } from './TypeTiles';
import { useEditor } from './useEditor';
import { useFormScroll } from './useFormScroll';

export function Editor({ job, start }: { job: EditorTask; start: EditorStart }) {
  const router = useRouter();
  const { draft, update, errors, save } = useEditor(job, start.draft);
  const quickAdd = useQuickAdd(draft, update);
  const { scrollRef, recordScrollOffset, recordSectionOffset, scrollToFirstError } =
    useFormScroll();
  const [copiesFiles, setCopiesFiles] = useState(true);

  const isNew = job.task !== 'edit';
  const set: Form['set'] = (changes) => update((current) => ({ ...current, ...changes }));
  const form: Form = { draft, update, set, errors, isFilled: quickAdd.isFilled };

  async function saveOrShowErrors() {
    Keyboard.dismiss();
    const filesOf = copiesFiles && job.task !== 'add' ? job.itemId : undefined;
    scrollToFirstError(await save({ filesOf, pastedText: quickAdd.textToKeep }));
  }

  return (
    <>
      <TopBar
        title={isNew ? 'New deadline' : 'Edit deadline'}
        left={<Button kind="link" label="Cancel" onPress={router.goBack} />}
        right={
          isNew && (
            <Button kind="link" icon="clipboard-outline" label="Paste" onPress={quickAdd.paste} />
          )
        }
      />
      <ScreenBody ref={scrollRef} onScroll={recordScrollOffset} scrollEventThrottle={16}>
        <FilledCard quickAdd={quickAdd} />
        <TypeTiles form={form} />
        <Section title="Title" {...notesOn(form, 'title')}>
          <Input
            label="Title"
            autoFocus
            placeholder={KIND_LOOKS[draft.type].titleExample}
            value={draft.title}
            onChangeText={(title) => set({ title })}
            invalid={!!errors.title}
            returnKeyType="done"
          />
          {isNew && !draft.deadlineDate && (
            <TitleSuggestion title={draft.title} onAccept={quickAdd.acceptTyped} />
          )}
        </Section>
        {draft.type === 'renewal' && <PeriodField form={form} />}
        <View onLayout={(event) => recordSectionOffset('dateAndPrice', event)}>
          <LengthField form={form} />
        </View>
        <DateAndPrice form={form} />
        <ReminderFields form={form} />
        <KeepTextSwitch quickAdd={quickAdd} />
        {draft.type === 'trial' && <PeriodField form={form} />}
        {endsInCharge(draft.type) && <BillingRows form={form} />}
        <View onLayout={(event) => recordSectionOffset('details', event)}>
          <DetailRows form={form} />
        </View>
        {start.filesToCopy > 0 && (
          <RowGroup>
            <SwitchRow
              icon="attach"
              label={`Copy its ${counted(start.filesToCopy, 'file')}`}
              isOn={copiesFiles}
              onChange={setCopiesFiles}
            />
          </RowGroup>
        )}
        <Section title="Notes" error={errors.notes}>
          <Input
            label="Notes"
            multiline
            placeholder="Anything you'll want to know then"
            value={draft.notes}
            onChangeText={(notes) => set({ notes })}
            invalid={!!errors.notes}
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Button kind="main" label="Save" onPress={saveOrShowErrors} />
      </ScreenFooter>
    </>
  );
}
