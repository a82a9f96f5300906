exports.debounce = require('lodash/debounce');
