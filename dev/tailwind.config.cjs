module.exports = require('../mobile/tailwind.config.cjs');
