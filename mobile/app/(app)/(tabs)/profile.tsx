import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AlertSetupBanner } from '../../../components/alerts/AlertSetupBanner';
import { AccountRows } from '../../../components/profile/AccountRows';
import { AppVersion } from '../../../components/profile/AppVersion';
import { HelpRows } from '../../../components/profile/HelpRows';
import { HeroScroll } from '../../../components/profile/HeroScroll';
import { PreferenceRows } from '../../../components/profile/PreferenceRows';
import { ProfileHero } from '../../../components/profile/ProfileHero';
import { ShopRows } from '../../../components/profile/ShopRows';
import { TodayFigures } from '../../../components/profile/TodayFigures';
import { ShopStatusBanner } from '../../../components/shop/ShopStatusBanner';

export default function ProfileScreen(): ReactNode {
  return (
    <HeroScroll>
      <ProfileHero />
      <TodayFigures />
      <View className="gap-3 px-4 pt-3">
        <ShopStatusBanner />
        <AlertSetupBanner />
        <ShopRows />
        <PreferenceRows />
        <HelpRows />
        <AccountRows />
        <AppVersion />
      </View>
    </HeroScroll>
  );
}
