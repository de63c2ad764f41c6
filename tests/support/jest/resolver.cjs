const resolveForPhone = require('react-native-worklets/jest/resolver');

// The app talks to a real server, so its network libraries must be their Node builds.
const NETWORK_LIBRARY =
  /(^|node_modules\/)(axios|ws|socket\.io-client|engine\.io-(client|parser))(\/|$)/;

module.exports = (request, options) =>
  NETWORK_LIBRARY.test(request) || NETWORK_LIBRARY.test(options.basedir)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForPhone(request, options);
