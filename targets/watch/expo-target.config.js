/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'TidemarkWatch',
  displayName: 'Tidemark',
  bundleIdentifier: '.watch',
  deploymentTarget: '11.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#FF9466' },
  entitlements: { 'com.apple.security.application-groups': ['group.app.tidemark'] },
};
