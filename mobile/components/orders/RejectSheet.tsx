import { limits } from '@warraq/domain/limits';
import { rejectReasons } from '@warraq/domain/order';
import type { RejectReason } from '@warraq/domain/order';
import { transitionSchema } from '@warraq/domain/order-moves';
import type { Transition } from '@warraq/domain/order-moves';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { DiscardDialog } from '../ui/DiscardDialog';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface RejectSheetProps {
  onReject: (rejection: Transition) => Promise<unknown>;
  onClose: () => void;
}

const blank: { to: 'rejected'; reason: RejectReason | null; note: string } = {
  to: 'rejected',
  reason: null,
  note: '',
};

export function RejectSheet({ onReject, onClose }: RejectSheetProps): ReactNode {
  const { t } = useLocale();
  const form = useCheckedForm(transitionSchema, blank);
  const reason = useController({ control: form.control, name: 'reason', rules: { deps: 'note' } });
  const chosen = reason.field.value;
  // A small phone has no room above the keyboard for both the reasons and the note.
  const isWritingNote = useKeyboardState(({ isVisible }) => isVisible) && chosen !== null;
  const [isDiscarding, setDiscarding] = useState(false);

  function close(): void {
    if (form.getValues('note').trim() === '') onClose();
    else setDiscarding(true);
  }

  return (
    <Sheet
      icon="close-circle-outline"
      tone="red"
      title={t('orders.reject.title')}
      subtitle={t(isWritingNote ? `orders.reasons.${chosen}` : 'orders.reject.subtitle')}
      failure={form.failure}
      onClose={close}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('common.notNow')}
            onPress={close}
            className="flex-1"
          />
          <Button
            variant="danger"
            label={t('orders.reject.action')}
            busy={form.isSubmitting}
            onPress={() => form.submit(onReject)}
            className="flex-1"
          />
        </View>
      }
    >
      {!isWritingNote && (
        <ChoiceGrid
          label={t('orders.reject.reason')}
          options={rejectReasons.map((value) => ({ value, label: t(`orders.reasons.${value}`) }))}
          value={chosen}
          onChange={reason.field.onChange}
          error={reason.fieldState.error && t('orders.reject.chooseReason')}
        />
      )}
      {chosen !== null && (
        <FormTextField
          control={form.control}
          name="note"
          label={t('orders.reject.note')}
          optional={chosen !== 'other'}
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
