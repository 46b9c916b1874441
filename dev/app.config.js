const { version } = require('../package.json');

module.exports = {
  name: 'Kelvmark',
  slug: 'kelvmark',
  version,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/favicon.png') },
};
