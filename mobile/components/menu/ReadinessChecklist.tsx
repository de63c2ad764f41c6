import { router } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useProducts } from '../../hooks/useMenu';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';
import { countOpenDays, finishedSteps, readinessSteps } from './readiness';
import type { ReadinessStep } from './readiness';

const lines: Record<ReadinessStep, { icon: IconName; tone: Tone; screen: Href }> = {
  products: { icon: 'library-outline', tone: 'violet', screen: '/menu' },
  hours: { icon: 'time-outline', tone: 'amber', screen: '/settings/hours' },
  logo: { icon: 'storefront-outline', tone: 'green', screen: '/settings/shop' },
  prepNote: { icon: 'chatbox-ellipses-outline', tone: 'blue', screen: '/settings/shop' },
};

/** What a shop can prepare while it waits for approval. */
export function ReadinessChecklist(): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  const productCount = useProducts().data?.length ?? 0;
  const finished = finishedSteps(shop, productCount);
  const summaries: Partial<Record<ReadinessStep, string>> = {
    products: t('menu.products', { count: productCount }),
    hours: t('menu.readiness.openDays', { count: countOpenDays(shop) }),
  };
  const doneChip = <Chip tone="green" icon="checkmark" label={t('menu.readiness.done')} />;

  return (
    <RowGroup>
      <Progress done={finished.length} total={readinessSteps.length} />
      {readinessSteps.map((step) => (
        <SettingsRow
          key={step}
          icon={lines[step].icon}
          tone={lines[step].tone}
          title={t(`menu.readiness.steps.${step}`)}
          subtitle={finished.includes(step) ? summaries[step] : t(`menu.readiness.advice.${step}`)}
          trailing={finished.includes(step) ? doneChip : undefined}
          onPress={() => router.navigate(lines[step].screen)}
        />
      ))}
      <SettingsRow
        icon="school"
        tone="blue"
        title={t('catalogue.title.book')}
        subtitle={t('catalogue.detail')}
        onPress={() => router.navigate('/catalogue')}
      />
    </RowGroup>
  );
}

function Progress({ done, total }: { done: number; total: number }): ReactNode {
  const { t } = useLocale();
  const title = t(done === total ? 'menu.readiness.ready' : 'menu.readiness.title');
  return (
    <View className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
        <Text variant="label" color="action">
          {t('menu.readiness.progress', { done, total })}
        </Text>
      </View>
      <ProgressBar label={title} fraction={done / total} />
    </View>
  );
}
