const nativeWindOptions = require('@warraq/mobile/nativewind-options');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), nativeWindOptions);
