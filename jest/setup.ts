import fc from 'fast-check';

fc.configureGlobal({ seed: 20270105 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  getSystemHapticStatus: jest.fn(async () => ({ ringerMode: 'normal' })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///note.mp3' }) }) },
}));
// It loads as on Hermes. With Node's Buffer it would take Expo's UTF-8 decoder for a full one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer, HermesInternal: undefined });
  return library;
});
jest.mock('expo-key-event', () => ({
  useKeyEventListener: jest.fn(() => ({ startListening: jest.fn(), stopListening: jest.fn() })),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
// The stack navigator and the modal still use InteractionManager: see docs/architecture.md.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  default: (key, message) => key !== 'interaction-manager-deprecated' && console.warn(message),
}));
