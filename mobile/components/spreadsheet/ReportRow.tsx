import { isFieldErrorCode } from '@warraq/domain/field-errors';
import { columnHeadings } from '@warraq/domain/spreadsheet';
import type {
  ImportAddition,
  ImportProblem,
  ImportUpdate,
  LeftOut,
  RowPlace,
} from '@warraq/domain/spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Translate } from '../../i18n/translate';
import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';

export type ReportEntry = ImportAddition | ImportUpdate | LeftOut | ImportProblem;

function describePlace({ sheet, row }: Partial<RowPlace>, t: Translate): string {
  return [row && t('spreadsheet.row', { row }), sheet].filter(Boolean).join(' · ');
}

function explainProblem({ code }: ImportProblem, t: Translate): string {
  return t(isFieldErrorCode(code) ? `errors.fields.${code}` : `spreadsheet.problems.${code}`);
}

interface RowTitleProps {
  name: string;
  school?: string;
  detail: string;
}

function RowTitle({ name, school, detail }: RowTitleProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      {school !== undefined && (
        <Text variant="caption" weight="semibold" color="violet">
          {school}
        </Text>
      )}
      <Text variant="caption" color="quiet">
        {detail}
      </Text>
    </View>
  );
}

function Change({ column, from, to }: ImportUpdate['changes'][number]): ReactNode {
  const { t, language } = useLocale();
  const empty = t('spreadsheet.emptyCell');
  const words = { column: columnHeadings[language][column], from: from || empty, to: to || empty };
  return (
    <View
      accessible
      aria-label={t('spreadsheet.change', words)}
      className="flex-row flex-wrap items-center gap-x-2"
    >
      <Text variant="detail" color="quiet" className="grow">
        {words.column}
      </Text>
      <Text variant="detail" color="quiet" className="shrink">
        {words.from}
      </Text>
      <View className="shrink flex-row items-center gap-2">
        <Icon name="arrow-forward" size={14} color="quiet" />
        <Text variant="label" className="shrink">
          {words.to}
        </Text>
      </View>
    </View>
  );
}

function AdditionRow(addition: ImportAddition): ReactNode {
  const { t, format } = useLocale();
  const { section, price, resembles } = addition;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon="add" size={36} />
        <RowTitle {...addition} detail={`${describePlace(addition, t)} · ${section}`} />
        <Text variant="strong" weight="bold" color="action">
          {format.money(price)}
        </Text>
      </View>
      {resembles && (
        <Chip
          tone="amber"
          icon="copy-outline"
          label={t('spreadsheet.similar.product', resembles)}
        />
      )}
    </>
  );
}

function UpdateRow(update: ImportUpdate): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon="create-outline" tone="blue" size={36} />
        <RowTitle {...update} detail={describePlace(update, t)} />
      </View>
      <Inset>
        {update.changes.map((change) => (
          <Change key={change.column} {...change} />
        ))}
      </Inset>
    </>
  );
}

function LeftOutRow({ text, reason, ...place }: LeftOut): ReactNode {
  const { t } = useLocale();
  const [where, why] = [describePlace(place, t), t(`spreadsheet.leftOut.${reason}`)];
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon="eye-off-outline" tone="amber" size={36} />
      <RowTitle name={text || where} detail={text ? `${where} · ${why}` : why} />
    </View>
  );
}

function ProblemRow(problem: ImportProblem): ReactNode {
  const { t, language } = useLocale();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Chip tone="red" label={describePlace(problem, t)} />
        {problem.column && <Chip tone="grey" label={columnHeadings[language][problem.column]} />}
        <Text variant="strong" numberOfLines={2} className="shrink">
          {problem.value}
        </Text>
      </View>
      <Text variant="detail" color="soft">
        {explainProblem(problem, t)}
      </Text>
    </>
  );
}

function Entry({ entry }: { entry: ReportEntry }): ReactNode {
  if ('code' in entry) return <ProblemRow {...entry} />;
  if ('reason' in entry) return <LeftOutRow {...entry} />;
  return 'changes' in entry ? <UpdateRow {...entry} /> : <AdditionRow {...entry} />;
}

export function ReportRow({ entry }: { entry: ReportEntry }): ReactNode {
  return (
    <View accessible className="gap-2 rounded-row border border-line bg-card p-3">
      <Entry entry={entry} />
    </View>
  );
}

/** Ends a list that shows only the first of its entries. */
export function NotListed({ count }: { count: number }): ReactNode {
  const { t } = useLocale();
  if (count <= 0) return null;
  return (
    <Text variant="label" color="quiet" className="p-3 text-center">
      {t('spreadsheet.notListed', { count })}
    </Text>
  );
}
