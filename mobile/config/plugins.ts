import {
  AndroidConfig,
  withAndroidStyles,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Android's default of 6 MB cannot hold the largest menu with its orders. */
export const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return gradle;
  });

/**
 * Android 15 breaks lines by each letter's ink while React Native measures by its advance, which
 * drops the last word of a tight label: https://github.com/react/react-native/issues/53286
 */
export const withWholeLabels: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => {
    styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return styles;
  });

/** expo-notifications claims Apple's push service, which local alerts do not use. */
export const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
