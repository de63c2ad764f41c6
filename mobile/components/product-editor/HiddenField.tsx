import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../i18n/useLocale';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Toggle } from '../ui/Toggle';
import type { ProductFields } from './useProductEditor';

/** Only for a product that comes hidden. The list is where one is hidden in the first place. */
export function HiddenField({ form }: { form: ProductFields }): ReactNode {
  const { t } = useLocale();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'hidden' });
  const [wasHidden, setWasHidden] = useState(false);
  if (value && !wasHidden) setWasHidden(true);

  if (!wasHidden) return null;
  return (
    <RowGroup>
      <SettingsRow
        icon="eye-off"
        title={t('menu.editor.hidden')}
        trailing={<Toggle label={t('menu.editor.hidden')} value={value} onChange={onChange} />}
      />
    </RowGroup>
  );
}
