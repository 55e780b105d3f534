const release = require('../app.config');

module.exports = {
  ...release,
  platforms: ['web'],
  icon: '../assets/icon.png',
  web: { output: 'single' },
  plugins: [],
  extra: { router: { sitemap: false } },
  experiments: { ...release.experiments, typedRoutes: false },
};
