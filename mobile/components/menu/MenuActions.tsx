import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { newProductLink } from './new-product-link';

interface MenuActionsProps {
  /** The section that a new product starts in. */
  sectionId?: string | null;
  /** Left out while there is nothing to select. */
  onSelect?: () => void;
}

/** Add, and one button for the tools that are needed less often. */
export function MenuActions({ sectionId, onSelect }: MenuActionsProps): ReactNode {
  const { t } = useLocale();
  const [toolsOpen, setToolsOpen] = useState(false);

  function choose(tool: () => void): void {
    setToolsOpen(false);
    tool();
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="ellipsis-vertical"
        label={t('menu.tools.title')}
        onPress={() => setToolsOpen(true)}
      />
      <Button
        small
        icon="add"
        label={t('common.add')}
        onPress={() => router.navigate(newProductLink(sectionId))}
      />
      {toolsOpen && (
        <Sheet title={t('menu.tools.title')} onClose={() => setToolsOpen(false)}>
          <RowGroup>
            <SettingsRow
              icon="school"
              tone="blue"
              title={t('catalogue.title.book')}
              subtitle={t('catalogue.detail')}
              onPress={() => choose(() => router.navigate('/catalogue'))}
            />
            {onSelect && (
              <SettingsRow
                icon="checkmark-done"
                tone="violet"
                title={t('menu.tools.select')}
                subtitle={t('menu.tools.selectDetail')}
                onPress={() => choose(onSelect)}
              />
            )}
            <SettingsRow
              icon="albums-outline"
              tone="amber"
              title={t('menu.sections.title')}
              subtitle={t('menu.tools.sectionsDetail')}
              onPress={() => choose(() => router.navigate('/sections'))}
            />
            <SettingsRow
              icon="grid-outline"
              tone="green"
              title={t('menu.tools.spreadsheet')}
              subtitle={t('menu.tools.spreadsheetDetail')}
              onPress={() => choose(() => router.navigate('/spreadsheet'))}
            />
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}
