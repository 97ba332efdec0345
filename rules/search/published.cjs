// Node 20, Metro and Jest have no one way to `import` JSON, and all of them can `require` it.
exports.english = require('i18n-iso-countries/langs/en.json').countries;
exports.arabic = require('i18n-iso-countries/langs/ar.json').countries;
exports.nationalities = require('i18n-nationality/langs/en.json').nationalities;
