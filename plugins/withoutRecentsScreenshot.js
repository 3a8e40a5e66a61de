const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const STATEMENTS = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/**
 * Recents stores a screenshot on disk, which would hold the scanned image or the history. Before
 * Android 13 only FLAG_SECURE prevents it, and that also blocks the user's screenshots of the app.
 */
module.exports = function withoutRecentsScreenshot(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: STATEMENTS,
      tag: 'askance-recents-screenshot',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
