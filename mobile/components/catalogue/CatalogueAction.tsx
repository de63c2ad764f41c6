import { schoolLabel } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';

import { goBack } from '../../hooks/ui/go-back';
import { useJustAppeared } from '../../hooks/ui/useJustAppeared';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import type { Action } from '../ui/Button';
import type { Catalogue } from './useCatalogue';

/** Adds what is ticked. With nothing left to add, it leads on to the next grade. */
export function CatalogueAction({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const { t, language } = useLocale();
  const { kind, chosen, nextGrade, hasRoom } = catalogue;

  if (chosen.length > 0) {
    const label = t(`catalogue.add.${kind}`, { count: chosen.length });
    return <Button label={label} disabled={!hasRoom} onPress={catalogue.add} />;
  }
  if (!nextGrade) return <OnwardButton label={t('common.done')} onPress={goBack} />;
  return (
    <OnwardButton
      label={t('catalogue.next', { grade: schoolLabel(nextGrade, language) ?? '' })}
      onPress={() => catalogue.show({ grade: nextGrade })}
    />
  );
}

function OnwardButton(action: Action): ReactNode {
  const justAppeared = useJustAppeared();
  return <Button variant="tinted" disabled={justAppeared} {...action} />;
}
