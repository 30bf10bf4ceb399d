const ignoredPaths = ['/node_modules/', '/dist/', '/e2e/browser/'];

/** Protocol, service and rule tests: plain JavaScript in Node. */
const nodeProject = {
    displayName: 'node',
    testEnvironment: 'node',
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: [...ignoredPaths, '/services/platform/'],
    transform: {
        '\\.m?js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }],
    },
    transformIgnorePatterns: ['/node_modules/(?!(@noble|d3-|internmap))'],
};

/** Screen and adapter tests: React Native's iOS module resolution and mocks. */
const phoneProject = {
    displayName: 'phone',
    preset: 'jest-expo/ios',
    setupFiles: ['<rootDir>/e2e/support/setupPhoneTests.js'],
    testMatch: ['**/*.test.jsx', '**/services/platform/**/*.test.js'],
    testPathIgnorePatterns: ignoredPaths,
    transform: {
        '\\.m?[jt]sx?$': [
            'babel-jest',
            {
                // Reanimated is mocked, so no function runs as a worklet.
                presets: [['expo/internal/babel-preset', { reanimated: false }]],
                caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' },
            },
        ],
    },
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@gorhom|@noble|standard-navigation|d3-|internmap))',
        '/node_modules/expo-router/build/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

export default {
    projects: [nodeProject, phoneProject],
    // The default leaves one core idle, which on two cores runs the files one at a time.
    maxWorkers: '100%',
    // A cold Babel transform of React Native exceeds the default of 5 s.
    testTimeout: 120_000,
};
