import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ROW = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2.5';

interface SettingsRowProps {
  icon: IconName;
  /** Red also colours the title, for a row that destroys something. */
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress?: () => void;
  /** Takes the place of the chevron, as a Toggle does. */
  trailing?: ReactNode;
}

export function SettingsRow({
  icon,
  tone = 'grey',
  title,
  subtitle,
  onPress,
  trailing,
}: SettingsRowProps): ReactNode {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={38} />
      <View className="flex-1">
        <Text variant="strong" color={tone === 'red' ? 'red' : 'ink'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-valuetext={subtitle}
      onPress={() => onPress()}
      className={`active:bg-page ${ROW}`}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="quiet" />}
    </Pressable>
  );
}
