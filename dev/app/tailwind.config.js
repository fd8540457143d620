module.exports = require('../../mobile/tailwind.config');
