import { sectionName } from '@warraq/domain/menu';
import type { ReactNode } from 'react';

import { useMenu } from '../../hooks/useMenu';
import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { FilterChip } from '../ui/FilterChip';
import { FilterRow } from '../ui/FilterRow';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const sources = ['titles', 'sheets', 'oneSection'] as const;

export interface SectionSource {
  from: (typeof sources)[number];
  /** As typed. It is kept while another source is chosen. */
  name: string;
}

interface SectionSourceCardProps {
  /** Whether the file's heading rows or sheet names may give each row a section unasked. */
  hasTitles: boolean;
  sheets: string[];
  value: SectionSource;
  error: string | undefined;
  onChange: (value: SectionSource) => void;
}

/** Asks where new products go when no column names their section. */
export function SectionSourceCard({
  hasTitles,
  sheets,
  value,
  error,
  onChange,
}: SectionSourceCardProps): ReactNode {
  const { t, language } = useLocale();
  const sections = useMenu().menu?.sections ?? [];
  const names = [...new Set(sections.map((section) => sectionName(section, language)))];
  const setName = (name: string): void => onChange({ ...value, name });
  const isOffered = { titles: hasTitles, sheets: sheets.length > 0, oneSection: true };
  const offered = sources.filter((from) => isOffered[from]);

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="strong">
        {t('spreadsheet.columns.sectionQuestion')}
      </Text>
      {offered.length > 1 && (
        <Segments
          options={offered.map((from) => ({
            value: from,
            label: t(`spreadsheet.columns.${from}`),
          }))}
          value={value.from}
          onChange={(from) => onChange({ ...value, from })}
        />
      )}
      {value.from === 'sheets' && (
        <Text variant="detail" color="quiet" numberOfLines={2}>
          {sheets.join(' · ')}
        </Text>
      )}
      {value.from === 'oneSection' && (
        <>
          <TextField
            label={t('spreadsheet.columns.sectionName')}
            value={value.name}
            error={error}
            onChangeText={setName}
          />
          <FilterRow>
            {names.map((name) => (
              <FilterChip
                key={name}
                label={name}
                selected={name === value.name}
                onPress={() => setName(name)}
              />
            ))}
          </FilterRow>
        </>
      )}
    </Card>
  );
}
