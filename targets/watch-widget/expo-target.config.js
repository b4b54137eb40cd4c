// The plugin's target order depends on the directory names. Under another name, this widget can be
// embedded in the phone app: scripts/check-watch-embedding.ts detects that.

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch-widget',
  name: 'TidemarkWatchWidget',
  displayName: 'Tidemark',
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '11.0',
  colors: { $accent: '#FF9466', $widgetBackground: '#26252B' },
  entitlements: { 'com.apple.security.application-groups': ['group.app.tidemark'] },
};
