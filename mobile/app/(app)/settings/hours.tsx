import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useSettingsExit } from '../../../components/settings/useSettingsExit';
import { changedDays, weekSchema } from '../../../components/settings/week-hours';
import { WeekHoursEditor } from '../../../components/settings/WeekHoursEditor';
import { Button } from '../../../components/ui/Button';
import { DiscardDialog } from '../../../components/ui/DiscardDialog';
import { Screen } from '../../../components/ui/Screen';
import { useCheckedForm } from '../../../hooks/ui/useCheckedForm';
import { useEdits } from '../../../hooks/useEdits';
import { useShop } from '../../../hooks/useShop';
import { useLocale } from '../../../i18n/useLocale';

export default function HoursScreen(): ReactNode {
  const { t, format } = useLocale();
  const { queueShopChanges } = useEdits();
  const [opened] = useState(useShop().hours);
  const form = useCheckedForm(weekSchema, { week: opened });
  const { field, formState } = useController({ control: form.control, name: 'week' });
  const refusedDay = opened.find((_, index) => formState.errors.week?.[index]);
  const exit = useSettingsExit(form.isDirty);

  function save(): void {
    form.submit(({ week }) => {
      const hours = changedDays(opened, week);
      if (hours.length > 0) queueShopChanges({ hours });
      exit.leaveSaved();
    });
  }

  return (
    <Screen
      title={t('settings.hours.title')}
      subtitle={t('settings.hours.subtitle')}
      failure={
        refusedDay && t('settings.hours.correctDay', { day: format.weekday(refusedDay.weekday) })
      }
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <WeekHoursEditor week={field.value} onChange={field.onChange} />
      <DiscardDialog {...exit.dialog} />
    </Screen>
  );
}
