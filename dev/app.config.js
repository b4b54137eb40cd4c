const { version } = require('../package.json');

module.exports = {
  name: 'Tidemark Dev',
  slug: 'tidemark-dev',
  scheme: 'tidemark',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  experiments: { reactCompiler: true },
};
