module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/*.test.tsx', '<rootDir>/{src,plugins}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@exodus/bytes))',
  ],
  moduleNameMapper: {
    '^expo-sqlite$': '<rootDir>/jest/sqlite.ts',
    '^expo-(document-picker|file-system|print|sharing)$': '<rootDir>/jest/files.ts',
    '^react-native-audio-api$': '<rootDir>/jest/audio.ts',
    // gesture-handler's mocks only cover its src/, which is also what Metro bundles.
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
  },
};
