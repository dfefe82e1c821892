// What `expo prebuild` must add to the Android project, and the app config has no key for.
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidStyles,
  withMainApplication,
} from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup, getStyleParent } = AndroidConfig.Styles;

/** Expo's theme follows the phone's dark mode, in which Xiaomi's phones also invert the app. */
export const withLightTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => {
    const theme = getStyleParent(styles.modResults, getAppThemeGroup());
    if (theme) theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    styles.modResults = assignStylesValue(styles.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return styles;
  });

/** Reads and writes time out on silence, and no sooner than the app's own deadline. */
const CLIENT_WITH_TIMEOUTS = `\
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .connectTimeout(10, java.util.concurrent.TimeUnit.SECONDS)
        .readTimeout(20, java.util.concurrent.TimeUnit.SECONDS)
        .writeTimeout(20, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * React Native's client waits for ever, and Firebase cancels nothing. A connection that a weak
 * network drops without a word would then swallow every later request, until the app is killed.
 */
export const withNetworkTimeouts: ConfigPlugin = (config) =>
  withMainApplication(config, (application) => {
    application.modResults.contents = CodeGenerator.mergeContents({
      src: application.modResults.contents,
      newSrc: CLIENT_WITH_TIMEOUTS,
      tag: 'network-timeouts',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return application;
  });
