import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/services';
import { useMenu } from '../../hooks/useMenu';
import { useLocale } from '../../i18n/useLocale';
import {
  discardEdit,
  lacksSection,
  sendAgain,
  sendToSection,
} from '../../services/edits/unsaved-edits';
import type { UnsavedEntry } from '../../services/edits/unsaved-edits';
import { creates } from '../../stores/edit';
import { SectionPicker } from '../sections/SectionPicker';
import type { Action } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { List } from '../ui/List';
import { describeEdit } from './describe-edit';
import { UnsavedEditCard } from './UnsavedEditCard';

export function UnsavedEditList({ entries }: { entries: UnsavedEntry[] }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { queue } = useServices();
  const { menu } = useMenu();
  const [stranded, setStranded] = useState<UnsavedEntry | null>(null);
  const [discardingId, setDiscardingId] = useState<string | null>(null);
  // If the edit is sent meanwhile, the question goes with it.
  const discarding = entries.find(({ id }) => id === discardingId);

  function remedyFor(entry: UnsavedEntry): Action | undefined {
    if (lacksSection(entry)) {
      return {
        label: t('edits.chooseSection'),
        icon: 'albums-outline',
        onPress: () => setStranded(entry),
      };
    }
    if (entry.refusal && creates(entry.edit)) {
      return { label: t('common.retry'), icon: 'refresh', onPress: () => sendAgain(queue, entry) };
    }
    return undefined;
  }

  return (
    <>
      <List
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="px-4 pb-2">
            <UnsavedEditCard
              entry={item}
              remedy={remedyFor(item)}
              onDiscard={() => setDiscardingId(item.id)}
            />
          </View>
        )}
      />
      {stranded && menu && (
        <SectionPicker
          title={t('edits.chooseSection')}
          subtitle={t('edits.sectionIsForAll')}
          sections={menu.sections}
          chosenId={null}
          onChoose={(sectionId) => sendToSection(queue, stranded, sectionId)}
          onClose={() => setStranded(null)}
        />
      )}
      {discarding && (
        <Dialog
          icon="trash-outline"
          tone="red"
          title={t('edits.discard.title')}
          message={t(
            `edits.discard.${discarding.refusal ? 'refused' : 'waiting'}`,
            describeEdit(locale, discarding),
          )}
          confirmLabel={t('edits.discard.action')}
          onConfirm={() => discardEdit(queue, discarding.id)}
          onCancel={() => setDiscardingId(null)}
        />
      )}
    </>
  );
}
