import { limits } from '@warraq/domain/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { PinField } from '../location/PinField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { PhoneField } from '../ui/PhoneField';
import { PhotoField } from '../ui/PhotoField';
import type { ShopDetailsForm } from './useShopDetailsForm';

export function ShopDetailsFields({ form }: { form: ShopDetailsForm }): ReactNode {
  const { t } = useLocale();
  const { control, logo } = form;

  return (
    <>
      <Card className="gap-4">
        <View className="flex-row gap-3">
          <PhotoField
            shape="square"
            label={t('settings.logo')}
            url={logo.logoUrl}
            waitingPhoto={logo.waitingPhoto}
            onPick={form.pickLogo}
            onRemove={form.removeLogo}
          />
          <FormTextField
            control={control}
            name="name"
            label={t('accounts.shop.name')}
            autoCapitalize="words"
            multiline
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            className="flex-1"
          />
        </View>
        <PhoneField
          control={control}
          name="phone"
          label={t('settings.phone')}
          hint={t('settings.phoneHint')}
        />
      </Card>
      <Card>
        <FormTextField
          optional
          multiline
          control={control}
          name="prepNote"
          label={t('settings.prepNote')}
          placeholder={t('settings.prepNoteExample')}
          hint={t('settings.prepNoteHint')}
          limit={limits.noteLength}
        />
      </Card>
      <Card className="gap-4">
        <PinField
          control={control}
          lat="lat"
          lng="lng"
          label={t('accounts.shop.location')}
          hint={t('accounts.shop.pin.seller')}
        />
        <FormTextField
          optional
          multiline
          control={control}
          name="addressText"
          label={t('accounts.shop.landmark')}
        />
      </Card>
    </>
  );
}
