import { columnHeadings, sheetColumns } from '@warraq/domain/spreadsheet';
import type { SheetColumn, TableLayout } from '@warraq/domain/spreadsheet';
import type { ColumnMatch } from '@warraq/domain/spreadsheet-choices';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { withColumn } from './column-matches';

const choices = ['skip', ...sheetColumns] as const;

interface ColumnRowProps {
  heading: string;
  samples: string;
  column: SheetColumn | null;
  onChange: (column: SheetColumn | null) => void;
}

function ColumnRow({ heading, samples, column, onChange }: ColumnRowProps): ReactNode {
  const { t, language } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const labels = { ...columnHeadings[language], skip: t('spreadsheet.columns.skip') };
  const chosen = column ?? 'skip';
  const color = column ? 'violet' : 'soft';

  return (
    <>
      <Pressable
        role="button"
        aria-label={heading}
        aria-valuetext={labels[chosen]}
        accessibilityHint={samples}
        onPress={() => setChoosing(true)}
        className="flex-row items-center gap-3 px-3.5 py-1.5 active:bg-page"
      >
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {heading}
          </Text>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {samples}
          </Text>
        </View>
        <View
          className={`min-h-11 w-[44%] flex-row items-center gap-1 rounded-row border px-3 ${column ? 'border-violet bg-violet-tint' : 'border-line'}`}
        >
          <Text variant="label" color={color} className="flex-1">
            {labels[chosen]}
          </Text>
          <Icon name="chevron-down" size={16} color={color} />
        </View>
      </Pressable>
      <Sheet
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        title={heading}
        subtitle={samples}
      >
        <ChoiceGrid
          label={t('spreadsheet.columns.question')}
          columns={3}
          options={choices.map((value) => ({ value, label: labels[value] }))}
          value={chosen}
          onChange={(value) => {
            setChoosing(false);
            onChange(value === 'skip' ? null : value);
          }}
        />
      </Sheet>
    </>
  );
}

interface LayoutCardProps {
  layout: TableLayout;
  /** Whether to name its sheets, which tells it from the file's other layouts. */
  titled: boolean;
  match: ColumnMatch;
  onChange: (match: ColumnMatch) => void;
}

/** A table's columns, each with some of its values and what it is taken to hold. */
export function LayoutCard({ layout, titled, match, onChange }: LayoutCardProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="gap-1.5">
      {titled && layout.sheets.length > 0 && (
        <Text role="heading" variant="label" color="soft" numberOfLines={2}>
          {layout.sheets.join(' · ')}
        </Text>
      )}
      <RowGroup>
        {layout.columns.map(({ heading, samples }, at) => (
          <ColumnRow
            key={at}
            heading={heading || t('spreadsheet.columns.unnamed', { number: at + 1 })}
            samples={samples.join(' · ')}
            column={match[at] ?? null}
            onChange={(column) => onChange(withColumn(match, at, column))}
          />
        ))}
      </RowGroup>
    </View>
  );
}
