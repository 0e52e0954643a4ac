const { withMainActivity } = require('expo/config-plugins');

const putBefore = require('./put-before');

const FORGET_OLD_INTENT = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(intent.component)
    }`;

const KEEP_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * Android restores an activity with the intent that first started it, so a link would log a second time. The link that
 * caused the restoring comes before JavaScript listens, so it has to become the activity's intent or be lost.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const forgetting = putBefore(/super\.onCreate\(/, 'forget-old-intent', FORGET_OLD_INTENT, mod.modResults.contents);
    mod.modResults.contents = putBefore(/override fun onCreate\(/, 'keep-new-intent', KEEP_NEW_INTENT, forgetting);
    return mod;
  });
