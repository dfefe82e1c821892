// Replaces what is native code on a phone. All of the app's code, and Firebase's, is the real one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
}));
jest.mock('react-native/Libraries/AppState/AppState', () =>
  jest.requireActual('react-native/Libraries/AppState/AppState'),
);
jest.mock('react-native/Libraries/Linking/NativeLinkingManager', () => ({
  addListener() {},
  removeListeners() {},
}));
jest.mock('react-native/Libraries/Linking/Linking', () =>
  jest.requireActual('react-native/Libraries/Linking/Linking'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-webview', () => jest.requireActual('./web-view'));
jest.mock('@/components/domain/markup/read-page', () => ({ readPage: async () => '<html>' }));
jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn();
  return {
    ...jest.requireActual('expo-linking'),
    createURL: (route) => `leerna://${route}`,
    getLinkingURL,
    clearInitialURL: () => getLinkingURL.mockReturnValue(null),
  };
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fr', regionCode: 'SN' }],
  getCalendars: () => [{ timeZone: 'Africa/Dakar' }],
}));
jest.mock('expo-keep-awake', () => {
  const heldTags = new Set();
  return {
    heldTags,
    activateKeepAwakeAsync: async (tag) => heldTags.add(tag),
    deactivateKeepAwake: async (tag) => heldTags.delete(tag),
  };
});
