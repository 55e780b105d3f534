/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'WeekWidget',
  displayName: 'Per500',
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  // Without this the widget silently gets no App Group.
  entitlements: { 'com.apple.security.application-groups': [config.extra.appGroup] },
  colors: { card: '#18181b', ink: '#fafafa', muted: '#a1a1aa', ember: '#ef6f4f' },
});
