import { useState } from 'react';
import type { ReactNode } from 'react';

import { WithMenu } from '../../components/menu/WithMenu';
import { NewSectionSheet } from '../../components/sections/NewSectionSheet';
import { SectionList } from '../../components/sections/SectionList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useToastWhenSaved } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';

export default function SectionsScreen(): ReactNode {
  const { t } = useLocale();
  const toastWhenSaved = useToastWhenSaved();
  const [adding, setAdding] = useState(false);

  function confirmAdded(sectionId: string): void {
    setAdding(false);
    toastWhenSaved(t('menu.sections.added'), [sectionId]);
  }

  return (
    <WithMenu title={t('menu.sections.title')}>
      {(menu) => (
        <Screen
          title={t('menu.sections.title')}
          subtitle={t('menu.sections.subtitle')}
          scroll={menu.sections.length === 0}
          footer={
            <Button icon="add" label={t('menu.sections.add')} onPress={() => setAdding(true)} />
          }
        >
          {menu.sections.length === 0 ? (
            <EmptyState
              icon="albums-outline"
              tone="amber"
              title={t('menu.sections.emptyTitle')}
              message={t('menu.sections.emptyMessage')}
            />
          ) : (
            <SectionList menu={menu} />
          )}
          {adding && (
            <NewSectionSheet
              sections={menu.sections}
              onAdded={confirmAdded}
              onCancel={() => setAdding(false)}
            />
          )}
        </Screen>
      )}
    </WithMenu>
  );
}
