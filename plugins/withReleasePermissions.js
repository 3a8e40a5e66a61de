const { removed } = require('./permissions.json');
const { withXmlFile } = require('./withXmlFile');

/**
 * Removes the permissions that the template and libraries add, from release builds only.
 * `android.blockedPermissions` would also disconnect a debug build from Metro.
 */
module.exports = function withReleasePermissions(config) {
  return withXmlFile(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': removed.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      })),
    },
  });
};
