const { name, slug, scheme, version, extra } = require('../../app.config');

module.exports = { name, slug, scheme, version, extra, platforms: ['web'] };
