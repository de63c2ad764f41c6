import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { RowGroup } from '../ui/RowGroup';
import { TopicRow } from './TopicRow';

const topics = [
  { name: 'account', icon: 'key-outline', tone: 'green' },
  { name: 'shop', icon: 'storefront-outline', tone: 'green' },
  { name: 'orders', icon: 'receipt-outline', tone: 'violet' },
  { name: 'printFiles', icon: 'print-outline', tone: 'blue' },
  { name: 'permissions', icon: 'location-outline', tone: 'amber' },
  { name: 'phone', icon: 'phone-portrait-outline', tone: 'grey' },
  { name: 'crashes', icon: 'bug-outline', tone: 'grey' },
  { name: 'deletion', icon: 'trash-outline', tone: 'red' },
] as const;

export function PrivacyTopics(): ReactNode {
  const { t } = useLocale();
  return (
    <RowGroup>
      {topics.map(({ name, icon, tone }) => (
        <TopicRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`profile.privacy.topics.${name}.title`)}
          text={t(`profile.privacy.topics.${name}.text`)}
        />
      ))}
    </RowGroup>
  );
}
