import type { Checker } from '@warraq/domain/check';
import { limits } from '@warraq/domain/limits';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { AnyObjectSchema } from 'yup';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { DiscardDialog } from '../ui/DiscardDialog';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface ReasonSheetProps<Answer> {
  /** Where the sheet's words are, under `orders`. */
  words: 'reject' | 'cancelRequest';
  reasons: { value: string; label: string }[];
  schema: AnyObjectSchema & Checker<Answer>;
  onSend: (answer: Answer) => Promise<unknown>;
  onClose: () => void;
  trailing?: ReactNode;
  /** What else to ask once that reason is chosen. */
  followUps?: Record<string, ReactNode>;
}

const blank: { reason: string | null; note: string } = { reason: null, note: '' };

/** Asks why an order should end: one of a few reasons, and a note. */
export function ReasonSheet<Answer>({
  words,
  reasons,
  schema,
  onSend,
  onClose,
  trailing,
  followUps,
}: ReasonSheetProps<Answer>): ReactNode {
  const { t } = useLocale();
  const form = useCheckedForm(schema, blank);
  const reason = useController({ control: form.control, name: 'reason', rules: { deps: 'note' } });
  const chosen = reasons.find(({ value }) => value === reason.field.value);
  // A small phone has no room above the keyboard for both the reasons and the note.
  const isWritingNote = useKeyboardState(({ isVisible }) => isVisible) && chosen !== undefined;
  const [isDiscarding, setDiscarding] = useState(false);

  function close(): void {
    if (form.isSubmitting) return;
    if (form.getValues('note').trim() === '') onClose();
    else setDiscarding(true);
  }

  return (
    <Sheet
      title={t(`orders.${words}.title`)}
      subtitle={isWritingNote ? chosen.label : t(`orders.${words}.subtitle`)}
      trailing={trailing}
      failure={form.failure}
      onClose={close}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('common.notNow')}
            disabled={form.isSubmitting}
            onPress={close}
            className="flex-1 !px-2"
          />
          <Button
            variant="danger"
            label={t(`orders.${words}.action`)}
            busy={form.isSubmitting}
            onPress={() => form.submit(onSend)}
            className="flex-1 !px-2"
          />
        </View>
      }
    >
      {!isWritingNote && (
        <>
          <ChoiceGrid
            label={t('orders.reason')}
            options={reasons}
            value={reason.field.value}
            onChange={reason.field.onChange}
            error={reason.fieldState.error && t('orders.chooseReason')}
          />
          {chosen && followUps?.[chosen.value]}
        </>
      )}
      {chosen && (
        <FormTextField
          control={form.control}
          name="note"
          label={t(`orders.${words}.note`)}
          optional={chosen.value !== 'other'}
          limit={limits.noteLength}
        />
      )}
      <DiscardDialog
        visible={isDiscarding}
        onConfirm={onClose}
        onCancel={() => setDiscarding(false)}
      />
    </Sheet>
  );
}
