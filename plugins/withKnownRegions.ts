import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/** Registers each language of `locales` as a localization of the Xcode project. Prebuild registers only English. */
const withKnownRegions: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    for (const language of Object.keys(config.locales ?? {})) modConfig.modResults.addKnownRegion(language);
    return modConfig;
  });

export default withKnownRegions;
