const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.dirname(__dirname), { isPublicConfig: true, skipPlugins: true });
const { name, slug, scheme, version, userInterfaceStyle, extra } = exp;

// Native settings are left out: the development client is built from the repository root.
module.exports = { name, slug, scheme, version, userInterfaceStyle, extra, web: { lang: 'vi' } };
