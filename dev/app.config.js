const { version } = require('../package.json');

// A development build takes its native configuration from the root app.config.ts.
module.exports = {
  name: 'Stowline',
  slug: 'stowline',
  scheme: 'stowline',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};
