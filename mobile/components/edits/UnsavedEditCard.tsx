import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import type { UnsavedEntry } from '../../services/edits/unsaved-edits';
import { Button } from '../ui/Button';
import type { Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { describeEdit, explainRefusal } from './describe-edit';

const icons = {
  shop: 'storefront-outline',
  sections: 'albums-outline',
  products: 'pricetag-outline',
} satisfies Record<string, IconName>;

interface UnsavedEditCardProps {
  entry: UnsavedEntry;
  /** What can still save a refused edit. */
  remedy?: Action;
  onDiscard: () => void;
}

export function UnsavedEditCard({ entry, remedy, onDiscard }: UnsavedEditCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { edit, refusal } = entry;
  const { about, does } = describeEdit(locale, entry);

  return (
    <Card flush>
      <View className="flex-row gap-3 px-3.5 pt-3.5">
        <IconTile
          icon={edit.action === 'photo' ? 'image-outline' : icons[edit.resource]}
          tone={refusal ? 'amber' : 'grey'}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {about}
          </Text>
          <Text variant="detail" color="soft">
            {does}
          </Text>
          {refusal && (
            <Text variant="detail" color="amber">
              {explainRefusal(locale, refusal)}
            </Text>
          )}
        </View>
      </View>
      {remedy && <Button small variant="tinted" {...remedy} className="mx-3.5 mt-3" />}
      <View className="flex-row items-center justify-between gap-2 pb-0.5 ps-3.5">
        {refusal ? (
          <Chip tone="amber" icon="alert-circle-outline" label={t('edits.refused')} />
        ) : (
          <Chip tone="grey" icon="time-outline" label={t('edits.waiting')} />
        )}
        <Button
          small
          variant="plain"
          label={t('edits.discard.action')}
          spokenLabel={t('edits.discard.spoken', { about, does })}
          onPress={onDiscard}
        />
      </View>
    </Card>
  );
}
