import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Replaces the template's placeholder launch image with black. Android 12 and later draw the app
 * icon on this color.
 */
const withAndroidBlackLaunchScreen: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
      name: 'android:windowBackground',
      value: '@android:color/black',
    });
    return modConfig;
  });

export default withAndroidBlackLaunchScreen;
