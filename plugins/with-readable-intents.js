const { withMainActivity } = require('expo/config-plugins');

const putBefore = require('./put-before');

const MAKE_READABLE = `  private fun makeReadable(intent: android.content.Intent) {
    val asksForPolicy = intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    if (asksForPolicy) {
      intent.setAction(android.content.Intent.ACTION_VIEW).setData(android.net.Uri.parse("notchbook:///privacy"))
    } else if (intent.action == android.content.Intent.ACTION_SEND && intent.type == "text/plain") {
      val text = intent.getCharSequenceExtra(android.content.Intent.EXTRA_TEXT)?.toString()
      if (text.isNullOrEmpty()) {
        intent.setType("text/*")
      } else {
        intent.putExtra(android.content.Intent.EXTRA_TEXT, text)
      }
    }
  }`;

const CALL = '    makeReadable(intent)';

/**
 * Health Connect asks for the privacy policy by an action, and React Native passes on only links. expo-sharing reads
 * nothing but a plain string from a "text/plain" share, so it drops a file or styled text.
 *
 * List this before with-fresh-intents, whose `onNewIntent` it needs: the first listed runs last.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    let source = putBefore(/super\.onCreate\(/, 'read-first-intent', CALL, mod.modResults.contents);
    source = putBefore(/setIntent\(intent\)/, 'read-new-intent', CALL, source);
    mod.modResults.contents = putBefore(/override fun onCreate\(/, 'make-readable', MAKE_READABLE, source);
    return mod;
  });
