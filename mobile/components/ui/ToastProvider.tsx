import { useCallback, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext } from '../../contexts/toast';
import type { ShowToast, ToastKind } from '../../contexts/toast';
import type { Tone } from '../../theme/tokens';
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

/** Shows one toast at a time, in room of its own under the screen, so that it covers nothing. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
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
      <SafeAreaInsetsContext value={toast ? { ...insets, bottom: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, kind }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView>
      <View className="bg-ink" style={{ paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-2.5 px-4 py-1.5">
          <IconTile round icon={kinds[kind].icon} tone={kinds[kind].tone} size={26} />
          <Text role="alert" variant="label" color="page" className="flex-1">
            {message}
          </Text>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
