import { formatAmount } from '@warraq/domain/amount';
import { gradesOf, schoolStages } from '@warraq/domain/school';
import type { SchoolStage } from '@warraq/domain/school';
import { gradeName, stageNames } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Sheet } from '../ui/Sheet';
import { filterProducts, noFilter } from './menu-filter';
import type { MenuFilter } from './menu-filter';

interface StageFilterSheetProps {
  menu: Menu;
  filter: MenuFilter;
  onChange: (changes: Partial<MenuFilter>) => void;
  onClose: () => void;
}

/** Each count is what that choice would list, given the search and the other filters. */
export function StageFilterSheet({
  menu,
  filter,
  onChange,
  onClose,
}: StageFilterSheetProps): ReactNode {
  const { t, language } = useLocale();
  const ofAnyStage = {
    ...menu,
    products: filterProducts(menu, { ...filter, stage: null, grade: null }),
  };

  function countOf(stage: SchoolStage | null, grade: number | null = null): number {
    return filterProducts(ofAnyStage, { ...noFilter, stage, grade }).length;
  }

  return (
    <Sheet
      icon="school-outline"
      tone="violet"
      title={t('menu.filter.stageTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('menu.filter.show', { count: countOf(filter.stage, filter.grade) })}
          onPress={onClose}
        />
      }
    >
      {[null, ...schoolStages].map((stage) => (
        <View key={stage ?? 'all'} className="gap-2">
          <ChoiceRow
            label={stage ? stageNames[language][stage] : t('menu.filter.allStages')}
            detail={t('menu.products', { count: countOf(stage) })}
            selected={stage === filter.stage}
            onPress={() => onChange({ stage, grade: null })}
          />
          {stage && stage === filter.stage && (
            <ChoiceGrid
              label={t(stage === 'university' ? 'menu.editor.year' : 'menu.editor.grade')}
              columns={3}
              options={gradesOf[stage].map((grade) => ({
                value: grade,
                label: `${gradeName(stage, grade, language)} · ${formatAmount(countOf(stage, grade))}`,
              }))}
              value={filter.grade}
              onChange={(grade) => onChange({ grade: grade === filter.grade ? null : grade })}
            />
          )}
        </View>
      ))}
    </Sheet>
  );
}
