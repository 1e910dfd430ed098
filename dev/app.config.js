const { name, version } = require('../app.json').expo;

module.exports = {
  name,
  version,
  slug: 'carafe-preview',
  platforms: ['web'],
  web: { favicon: require.resolve('./favicon.png') },
};
