import { useState } from 'react';
import type { ReactNode } from 'react';

import { useSettingsExit } from '../../../components/settings/useSettingsExit';
import { changedDays, problemOf } from '../../../components/settings/week-hours';
import { WeekHoursEditor } from '../../../components/settings/WeekHoursEditor';
import { Button } from '../../../components/ui/Button';
import { DiscardDialog } from '../../../components/ui/DiscardDialog';
import { Screen } from '../../../components/ui/Screen';
import { useEdits } from '../../../hooks/useEdits';
import { useShop } from '../../../hooks/useShop';
import { useLocale } from '../../../i18n/useLocale';

export default function HoursScreen(): ReactNode {
  const { t, format } = useLocale();
  const { queueShopChanges } = useEdits();
  const [opened] = useState(useShop().hours);
  const [week, setWeek] = useState(opened);
  const [triedToSave, setTriedToSave] = useState(false);
  const changes = changedDays(opened, week);
  const refusedDay = week.find(problemOf);
  const exit = useSettingsExit(changes.length > 0);

  function save(): void {
    setTriedToSave(true);
    if (refusedDay) return;
    if (changes.length > 0) queueShopChanges({ hours: changes });
    exit.leaveSaved();
  }

  return (
    <Screen
      title={t('settings.hours.title')}
      subtitle={t('settings.hours.subtitle')}
      failure={
        triedToSave && refusedDay
          ? t('settings.hours.correctDay', { day: format.weekday(refusedDay.weekday) })
          : null
      }
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <WeekHoursEditor week={week} onChange={setWeek} />
      <DiscardDialog {...exit.dialog} />
    </Screen>
  );
}
