import {
  AndroidConfig,
  withAndroidManifest,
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

// Android 15 ends a `dataSync` service after six hours, and a shop's day is longer.
const LISTENING_SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:foregroundServiceType': 'specialUse',
  },
  property: {
    $: {
      'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
      'android:value':
        'Keeps the shop connected while it takes orders, so that a new order rings at once.',
    },
  },
};

/** react-native-background-actions has no plugin, and declares its service with no type. */
export const withListeningService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Permissions.ensurePermissions(manifest.modResults, [
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.WAKE_LOCK',
    ]);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== LISTENING_SERVICE.$['android:name'],
    );
    application.service = [...others, LISTENING_SERVICE];
    return manifest;
  });
