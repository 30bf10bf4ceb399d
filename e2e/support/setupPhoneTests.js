import 'react-native-gesture-handler/jestSetup';

// Babel inlines this variable, but expo-router's compiled files are loaded without Babel.
Object.assign(process.env, { EXPO_OS: 'ios' });

// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// React Native's preset makes this a jest.fn, which would record each of React's many calls.
performance.now = Date.now;

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => true,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
}));
