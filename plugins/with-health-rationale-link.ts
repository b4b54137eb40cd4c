import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

function createActivityMethods(url: string): string {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    rewriteHealthRationaleIntent(intent)
    super.onNewIntent(intent)
  }

  private fun rewriteHealthRationaleIntent(intent: android.content.Intent) {
    val rationaleActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE",
    )
    if (intent.action in rationaleActions) {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
      // Linking.getInitialURL() reads the activity's intent if JavaScript has not started yet.
      setIntent(intent)
    }
  }
`;
}

/**
 * Opens `url` when Health Connect asks for the privacy policy. react-native-health-connect routes
 * both rationale intents to MainActivity, but they carry no URL and React Native reports only
 * ACTION_VIEW intents as links. `onCreate` covers a cold start and `onNewIntent` a warm start.
 */
const withHealthRationaleLink: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, (modConfig) => {
    // mergeContents throws if an anchor is missing, so a template change fails the prebuild.
    const sourceWithMethods = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: createActivityMethods(url),
      tag: 'health-rationale-methods',
      anchor: /class MainActivity\b/,
      offset: 1,
      comment: '  //',
    }).contents;
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: sourceWithMethods,
      newSrc: '    rewriteHealthRationaleIntent(intent)',
      tag: 'health-rationale-cold-start',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withHealthRationaleLink;
