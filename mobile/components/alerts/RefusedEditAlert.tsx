import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useUnsavedEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { discardEdit, lacksSection } from '../../services/edits/unsaved-edits';
import { creates } from '../../stores/edit';
import { explainRefusal } from '../edits/describe-edit';
import { Banner } from '../ui/Banner';
import { AlertRoom } from './AlertRoom';

export function RefusedEditAlert(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { queue } = useServices();
  const [oldest, ...others] = useUnsavedEdits('refused');
  const isListOpen = usePathname() === '/edits';
  if (!oldest?.refusal || isListOpen) return null;

  const { id, edit, subject, refusal } = oldest;
  const isNew = creates(edit);
  const title = subject
    ? t(isNew ? 'edits.undone.new' : 'edits.undone.subject', { name: subject })
    : t(isNew ? 'edits.undone.newProducts' : `edits.undone.${edit.resource}`);
  const more = others.length > 0 ? [t('edits.undone.more', { count: others.length })] : [];

  return (
    <AlertRoom announcement={title}>
      <Banner
        tone="amber"
        icon="arrow-undo"
        title={title}
        message={[explainRefusal(locale, refusal), ...more].join('\n')}
        action={{
          label: t(lacksSection(oldest) ? 'edits.chooseSection' : 'edits.review'),
          onPress: () => router.navigate('/edits'),
        }}
        // What was typed for a new product is thrown away only from the list, after a question.
        onDismiss={isNew ? undefined : () => discardEdit(queue, id)}
      />
    </AlertRoom>
  );
}
