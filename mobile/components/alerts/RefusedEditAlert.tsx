import type { ReactNode } from 'react';

import { useRefusedEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { RequestError } from '../../services/api/request-error';
import { Banner } from '../ui/Banner';
import { Floating } from './Floating';

export function RefusedEditAlert(): ReactNode {
  const { t, explain } = useLocale();
  const { refused, dismiss } = useRefusedEdits();
  const [oldest, ...others] = refused;
  if (!oldest?.refusal) return null;

  const { edit, subject, refusal } = oldest;
  const title = subject
    ? t('alerts.refused.subject', { name: subject })
    : t(`alerts.refused.${edit.resource}`);
  const reason = explain(new RequestError(refusal.status, { ...refusal, message: title }));
  const more = others.length > 0 ? [t('alerts.refused.more', { count: others.length })] : [];

  return (
    <Floating announcement={title}>
      <Banner
        tone="amber"
        icon="arrow-undo"
        title={title}
        message={[reason, ...more].join('\n')}
        onDismiss={() => dismiss(oldest)}
      />
    </Floating>
  );
}
