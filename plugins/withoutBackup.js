const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withXmlFile } = require('./withXmlFile');

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
module.exports = function withoutBackup(config) {
  const excludeAll = [{ exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }];
  const configWithRules = withXmlFile(config, `main/res/xml/${RULES_NAME}.xml`, {
    'data-extraction-rules': { 'cloud-backup': excludeAll, 'device-transfer': excludeAll },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};
