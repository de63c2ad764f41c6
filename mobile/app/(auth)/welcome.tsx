import { languages } from '@warraq/domain/language';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Backdrop } from '../../components/accounts/Backdrop';
import { Brand } from '../../components/accounts/Brand';
import { PromptLink } from '../../components/accounts/PromptLink';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Segments';
import { useServices } from '../../contexts/services';
import { usePreferences } from '../../hooks/usePreferences';
import { useSession } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';

export default function WelcomeScreen(): ReactNode {
  const { t } = useLocale();
  const { language, setLanguage } = usePreferences();
  const { expired } = useSession();
  const { settings } = useServices();

  return (
    <Backdrop>
      <SafeAreaView style={{ flex: 1 }}>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 px-6 py-3">
          <View className="w-48 self-end">
            <Segments
              options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
              value={language}
              onChange={setLanguage}
            />
          </View>
          <Brand />
          {expired && (
            <Banner tone="amber" icon="lock-closed-outline" title={t('errors.signedOut')} />
          )}
          <Button label={t('accounts.createAccount')} onPress={() => router.navigate('/sign-up')} />
          <Button
            variant="secondary"
            label={t('accounts.signIn.action')}
            onPress={() => router.navigate('/sign-in')}
          />
          <PromptLink
            question={t('accounts.welcome.buying')}
            label={t('accounts.welcome.customerApp')}
            onPress={() => void Linking.openURL(settings.customerAppUrl)}
          />
        </ScrollView>
      </SafeAreaView>
    </Backdrop>
  );
}
