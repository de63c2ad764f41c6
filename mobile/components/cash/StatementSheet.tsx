import { useMutation } from '@tanstack/react-query';
import type { Period } from '@warraq/domain/cash-balance';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { fetchStatement } from '../../services/api/cash';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Sheet } from '../ui/Sheet';
import { describePeriod } from './describe-period';
import { statementHtml } from './statement-html';
import type { NamedPeriod } from './statement-periods';

export function StatementSheet({
  periods,
  onClose,
}: {
  periods: NamedPeriod[];
  onClose: () => void;
}): ReactNode {
  const locale = useLocale();
  const { t, explain } = locale;
  const { http, device } = useServices();
  const shop = useShop();
  const oneAtATime = useOneAtATime();
  const [chosen, setChosen] = useState(periods[0]);

  async function share({ from, to }: Period): Promise<void> {
    const html = statementHtml(await fetchStatement(http, { from, to }), shop, locale);
    await device.files.shareAsPdf(html, `statement-${from}-${to}.pdf`);
  }
  const sharing = useMutation({ mutationFn: share, onSuccess: onClose });

  return (
    <Sheet
      title={t('cash.statement.share')}
      onClose={onClose}
      failure={sharing.error && explain(sharing.error)}
      footer={
        chosen && (
          <Button
            icon="share-social-outline"
            label={t('cash.statement.submit')}
            busy={sharing.isPending}
            onPress={() => oneAtATime(() => sharing.mutateAsync(chosen))}
          />
        )
      }
    >
      {periods.map((period) => (
        <ChoiceRow
          key={period.name}
          label={t(`cash.statement.periods.${period.name}`)}
          detail={describePeriod(locale, period)}
          selected={period.name === chosen?.name}
          onPress={() => setChosen(period)}
        />
      ))}
    </Sheet>
  );
}
