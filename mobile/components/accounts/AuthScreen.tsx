import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../../hooks/ui/go-back';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { Appear } from '../ui/Appear';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScreenBody } from '../ui/ScreenBody';
import { Text } from '../ui/Text';
import { Backdrop } from './Backdrop';
import { Stepper } from './Stepper';

interface AuthScreenProps {
  step?: number;
  title: string;
  subtitle: string;
  form: { isSubmitting: boolean; failure: string | null };
  action: string;
  onContinue: () => void;
  children: ReactNode;
}

/** The frame of a signed-out form. */
export function AuthScreen({
  step,
  title,
  subtitle,
  form,
  action,
  onContinue,
  children,
}: AuthScreenProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Backdrop>
      <View
        className="flex-row items-center gap-5 pe-5 ps-4"
        style={{ paddingTop: insets.top + 12 }}
      >
        <IconButton variant="card" icon="arrow-back" label={t('common.back')} onPress={goBack} />
        {step !== undefined && <Stepper current={step} />}
      </View>
      <ScreenBody
        failure={form.failure}
        footer={<Button label={action} busy={form.isSubmitting} onPress={onContinue} />}
      >
        <Appear rise={12} style={{ gap: 12 }}>
          <View className="gap-1 px-1">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="soft">{subtitle}</Text>
          </View>
          {children}
        </Appear>
      </ScreenBody>
    </Backdrop>
  );
}
