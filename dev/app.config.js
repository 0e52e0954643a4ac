const release = require('../app.config');

// The release's paths start at the repository root, one folder up from here.
const fromRoot = (_, value) => (typeof value === 'string' && value.startsWith('./') ? `.${value}` : value);
const config = JSON.parse(JSON.stringify(release), fromRoot);

module.exports = {
  ...config,
  plugins: [],
  web: { ...config.web, favicon: require.resolve('../public/icons/classic/favicon.png') },
  experiments: { ...config.experiments, typedRoutes: false },
};
