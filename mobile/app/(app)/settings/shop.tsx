import type { ReactNode } from 'react';

import { OpenSwitchCard } from '../../../components/settings/OpenSwitchCard';
import { ResubmitFooter } from '../../../components/settings/ResubmitFooter';
import { ShopDetailsFields } from '../../../components/settings/ShopDetailsFields';
import { useSettingsExit } from '../../../components/settings/useSettingsExit';
import { useShopDetailsForm } from '../../../components/settings/useShopDetailsForm';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { DiscardDialog } from '../../../components/ui/DiscardDialog';
import { Screen } from '../../../components/ui/Screen';
import { useResubmitShopOnline, useShop } from '../../../hooks/useShop';
import { useLocale } from '../../../i18n/useLocale';

export default function ShopSettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { status, rejectReason } = useShop();
  const form = useShopDetailsForm();
  const exit = useSettingsExit(form.isDirty);
  const resubmission = useResubmitShopOnline();
  const isRejected = status === 'rejected';
  const { data: outcome = 'saved' } = resubmission;
  const reason = outcome === 'saved' ? form.failure : t(`edits.beforeReview.${outcome}`);

  function save(): void {
    form.submit((details) => {
      form.queueChanges(details);
      exit.leaveSaved();
    });
  }

  function resubmit(): void {
    form.submit(async (details) => {
      form.queueChanges(details);
      const corrections = await resubmission.mutateAsync();
      if (corrections === 'saved') exit.leaveSaved(t('settings.resubmit.done'));
    });
  }

  return (
    <Screen
      title={t('settings.title')}
      subtitle={t(isRejected ? 'settings.resubmit.advice' : 'settings.subtitle')}
      failure={reason && t('settings.resubmit.failed', { reason })}
      footer={
        isRejected ? (
          <ResubmitFooter busy={resubmission.isPending} onSave={save} onResubmit={resubmit} />
        ) : (
          <Button label={t('common.save')} onPress={save} />
        )
      }
    >
      {isRejected ? (
        <Banner
          tone="red"
          icon="close-circle-outline"
          title={t('notices.rejected')}
          message={rejectReason}
        />
      ) : (
        <OpenSwitchCard />
      )}
      <ShopDetailsFields form={form} />
      <DiscardDialog {...exit.dialog} />
    </Screen>
  );
}
