import { CodeGenerator, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

const DELEGATE_CLASS = 'androidx.appcompat.app.AppCompatDelegate';

/**
 * Applies `userInterfaceStyle: "dark"` on Android, which Expo does only with expo-system-ui.
 * Without it, a phone in light mode draws a light navigation bar under the black screens.
 */
const withAndroidNightMode: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `    ${DELEGATE_CLASS}.setDefaultNightMode(${DELEGATE_CLASS}.MODE_NIGHT_YES)`,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'night-mode',
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withAndroidNightMode;
