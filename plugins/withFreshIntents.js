const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTS = [
  {
    // Android starts an activity from Recents, or after ending its process, with the intent that first opened it.
    tag: 'drop-replayed-attachment',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent.data = null`,
  },
  {
    // React Native drops an intent that comes while it is starting, and later asks the activity for its own.
    tag: 'keep-newest-intent',
    anchor: /class MainActivity\b/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`,
  },
];

/** An attachment opens when the user opens it, and not again at later starts. */
module.exports = (config) =>
  withMainActivity(config, (changed) => {
    changed.modResults.contents = INSERTS.reduce(
      (src, insert) => CodeGenerator.mergeContents({ ...insert, src, comment: '//' }).contents,
      changed.modResults.contents,
    );
    return changed;
  });
