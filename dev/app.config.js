const { version } = require('../package.json');

module.exports = {
  name: 'Kelvmark',
  slug: 'kelvmark',
  version,
  platforms: ['web'],
  web: { favicon: '../assets/favicon.png' },
};
