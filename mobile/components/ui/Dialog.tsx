import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/tokens';
import { Appear } from './Appear';
import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface DialogProps {
  visible?: boolean;
  icon: IconName;
  /** Red also colours the confirming button, for what cannot be undone. */
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** What was confirmed can no longer be called off, so nothing closes the dialog. */
  busy?: boolean;
  /** Why confirming failed. */
  failure?: string | null;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Dialog({
  visible = true,
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  busy,
  failure,
  children,
}: DialogProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  function cancel(): void {
    if (!busy) onCancel();
  }

  return (
    <Overlay title={title} onClose={cancel}>
      <View
        className="flex-1 items-center justify-center px-6"
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
      >
        <Scrim onPress={cancel} />
        <Appear rise={16} style={{ flexShrink: 1, width: '100%', maxWidth: 380 }}>
          <View
            role="alertdialog"
            aria-label={title}
            className="shrink rounded-sheet border border-line bg-surface"
          >
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-5 pb-5 pt-6"
            >
              <View className="items-center gap-1.5">
                <IconTile round icon={icon} tone={tone} size={64} />
                <Text role="heading" variant="heading" className="mt-2.5 text-center">
                  {title}
                </Text>
                <Text color="soft" className="text-center">
                  {message}
                </Text>
              </View>
              {children}
            </ScrollView>
            <View className="gap-2.5 px-5 pb-5">
              <FailureBanner message={failure} />
              <Button
                variant={tone === 'red' ? 'danger' : 'primary'}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
              />
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.notNow')}
                disabled={busy}
                onPress={onCancel}
              />
            </View>
          </View>
        </Appear>
      </View>
    </Overlay>
  );
}
