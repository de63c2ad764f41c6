module.exports = require('@warraq/mobile/tailwind.config');
