const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(';
const DROP_OLD_LINK = `val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.data = null
    `;

/**
 * When Android brings a closed app back, it hands over the link that first opened it.
 * A link here starts or stops tracking, so it must not act a second time.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error('MainActivity has no onCreate to add to.');
    if (!contents.includes(DROP_OLD_LINK))
      mod.modResults.contents = contents.replace(ANCHOR, DROP_OLD_LINK + ANCHOR);
    return mod;
  });
