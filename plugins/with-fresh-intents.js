const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FORGET_OLD_INTENT = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(intent.component)
    }`;

/** Android restores an activity with the intent that first started it, so a link would log a second time. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'notchbook-fresh-intents',
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
