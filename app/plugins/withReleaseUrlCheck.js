/**
 * Makes Metro refuse a release bundle unless EXPO_PUBLIC_API_URL is an HTTPS URL. `expo export`,
 * Xcode and Gradle all bundle through it.
 *
 * @param {import('expo/metro-config').MetroConfig} metroConfig
 * @returns {import('expo/metro-config').MetroConfig}
 */
module.exports = function withReleaseUrlCheck(metroConfig) {
  const { transformer } = metroConfig;
  return {
    ...metroConfig,
    transformer: {
      ...transformer,
      async getTransformOptions(entryPoints, options, getDependencies) {
        const url = process.env.EXPO_PUBLIC_API_URL ?? '';
        if (!options.dev && !(url.startsWith('https://') && URL.canParse(url))) {
          throw new Error(
            `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${url}"`,
          );
        }
        return transformer.getTransformOptions(entryPoints, options, getDependencies);
      },
    },
  };
};
