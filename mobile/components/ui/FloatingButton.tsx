import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../../theme/tokens';
import { Button } from './Button';
import type { Action } from './Button';

/** A tab's pinned action. */
export function FloatingButton(props: Action & { disabled?: boolean }): ReactNode {
  return (
    <View className="self-end overflow-hidden rounded-sheet bg-surface" style={shadows.floating}>
      <Button small variant="tinted" {...props} />
    </View>
  );
}
