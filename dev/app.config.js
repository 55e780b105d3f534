const release = require('../app.config');

module.exports = {
  ...release,
  platforms: ['web'],
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: '../assets/icon.png' },
  plugins: [],
  extra: { router: { sitemap: false } },
  experiments: { ...release.experiments, typedRoutes: false },
};
