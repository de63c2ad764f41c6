import { useCallback, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { ToastContext } from '../../contexts/toast';
import type { ShowToast, ToastKind } from '../../contexts/toast';
import { useTabBarFrame } from '../../hooks/ui/useTabBarFrame';
import { shadows } from '../../theme/tokens';
import type { Tone } from '../../theme/tokens';
import { Appear } from './Appear';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const kinds: Record<ToastKind, { icon: IconName; tone: Tone; seconds: number }> = {
  success: { icon: 'checkmark-circle', tone: 'green', seconds: 3 },
  info: { icon: 'information-circle', tone: 'blue', seconds: 6 },
  failure: { icon: 'warning', tone: 'red', seconds: 6 },
};

interface ToastProps {
  message: string;
  kind: ToastKind;
}

/** Shows one toast at a time over its children; a new one replaces the last. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>((message, kind) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, kind: kind ?? 'success' });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), kinds[toast.kind].seconds * 1000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, kind }: ToastProps): ReactNode {
  const tabBar = useTabBarFrame();
  return (
    <KeyboardStickyView
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        bottom: tabBar.top + 12,
        pointerEvents: 'none',
      }}
    >
      <Appear rise={16}>
        <View
          className="flex-row items-center gap-3 rounded-row bg-ink p-3"
          style={shadows.floating}
        >
          <IconTile round icon={kinds[kind].icon} tone={kinds[kind].tone} size={36} />
          <Text role="alert" variant="strong" color="page" className="flex-1">
            {message}
          </Text>
        </View>
      </Appear>
    </KeyboardStickyView>
  );
}
