const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes `xml`, an xml2js object, to `relativePath` under android/app/src. */
function withXmlFile(config, relativePath, xml) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await XML.writeXMLAsync({ path: filePath, xml });
      return modConfig;
    },
  ]);
}

module.exports = { withXmlFile };
