module.exports = require('@warraq/mobile/babel.config');
