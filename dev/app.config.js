const { name, slug, scheme, platforms, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  web: { bundler: 'metro', output: 'single' },
};
