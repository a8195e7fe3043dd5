const { name, slug, scheme, platforms, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  experiments,
  web: { bundler: 'metro', output: 'single' },
};
