const plist = require('@expo/plist').default;
const { IOSConfig, withFinalizedMod, withXcodeProject } = require('expo/config-plugins');
const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

/** React Native's `pod install` updates only files named Info.plist. */
const DEBUG_INFO_PLIST_PATH = 'Debug/Info.plist';

/**
 * Gives the iOS Debug configuration a copy of Info.plist that allows cleartext on the local network,
 * for Metro and the development server. The Release configuration keeps the original.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDebugLocalNetworking(config) {
  const configWithProject = withXcodeProject(config, (modConfig) => {
    const { projectName } = modConfig.modRequest;
    const [, { buildSettings }] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
      modConfig.modResults,
      {
        configurationListId:
          modConfig.modResults.getFirstTarget().firstTarget.buildConfigurationList,
        buildConfiguration: 'Debug',
      },
    );
    buildSettings.INFOPLIST_FILE = `${projectName}/${DEBUG_INFO_PLIST_PATH}`;
    return modConfig;
  });

  return withFinalizedMod(configWithProject, [
    'ios',
    async (modConfig) => {
      const sourceDirectory = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot);
      const infoPlist = plist.parse(
        await readFile(path.join(sourceDirectory, 'Info.plist'), 'utf8'),
      );
      infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking = true;
      const outputPath = path.join(sourceDirectory, DEBUG_INFO_PLIST_PATH);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await writeFile(outputPath, plist.build(infoPlist));
      return modConfig;
    },
  ]);
};
