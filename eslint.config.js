import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** Layers from top to bottom. A directory imports only from its own layer and those below it. */
const LAYERS = [
    ['app'],
    ['features'],
    ['components', 'hooks'],
    ['stores'],
    ['services/session'],
    ['services/storage'],
    ['services/controller'],
    ['services/bacnet'],
    ['utils', 'constants'],
];
const FEATURES = [
    'alarms',
    'audit-log',
    'connect',
    'controllers',
    'create-screens',
    'navigation',
    'overrides',
    'points',
    'schedules',
    'settings',
    'system',
    'trends',
    'views',
];
const TOOLING = ['dev', 'e2e', 'benchmarks', 'scripts'];
const TEST_FILES = ['**/*.test.{js,jsx}'];
const TOOLING_FILES = [...TOOLING.map((directory) => `${directory}/**`), '*.config.js'];

/** Built-ins that Node and Chromium have, but neither Hermes nor React Native nor Expo provides. */
const MISSING_ON_PHONES = 'This API does not exist on a phone.';
const MISSING_METHODS = [
    'formatRange',
    'fromAsync',
    'fromBase64',
    'fromHex',
    'groupBy',
    'throwIfAborted',
    'toBase64',
    'toHex',
    'toSorted',
];
const MISSING_INTL_CLASSES = [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
];
const MISSING_GLOBALS = ['Buffer', 'crypto', 'document', 'Iterator', 'localStorage', 'Temporal'];
// Iterator helpers, as in map.values().filter(...). Object.values(object) has an argument.
const ITERATOR_HELPER_SELECTOR =
    'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

const layerZones = LAYERS.map((directories, layerIndex) => ({
    target: directories,
    from: [...LAYERS.slice(0, layerIndex).flat(), 'services/platform', ...TOOLING],
    message: 'Import only from this layer or a lower one (see docs/architecture.md).',
}));

const featureZones = FEATURES.map((feature) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [`./${feature}`],
    message: 'Features open one another by navigation. Move shared code down a layer.',
}));

const entryZones = [
    { target: ['index.js', 'registerApp.jsx', 'services/platform'], from: TOOLING },
    { target: 'registerApp.jsx', from: 'services/platform' },
    { target: 'services/platform', from: LAYERS.slice(0, -1).flat() },
];

export default [
    { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
    ...expoConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-empty': 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            // These rules parse every imported package, and fail on React Native's Flow syntax.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{js,jsx}'],
        ignores: [...TEST_FILES, ...TOOLING_FILES],
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: import.meta.dirname,
                    zones: [...layerZones, ...featureZones, ...entryZones],
                },
            ],
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_PHONES })),
            ],
            'no-restricted-properties': [
                'error',
                ...MISSING_METHODS.map((property) => ({ property, message: MISSING_ON_PHONES })),
                ...MISSING_INTL_CLASSES.map((property) => ({
                    object: 'Intl',
                    property,
                    message: MISSING_ON_PHONES,
                })),
            ],
            'no-restricted-syntax': [
                'error',
                { selector: ITERATOR_HELPER_SELECTOR, message: MISSING_ON_PHONES },
            ],
        },
    },
    {
        files: ['{services,utils,constants}/**/*.js'],
        ignores: [...TEST_FILES, 'services/platform/**'],
        rules: {
            'import/extensions': ['error', 'ignorePackages'],
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(react|expo|@expo|@react-native|node:)',
                            message: 'This code runs unchanged in both Node and Hermes.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: [...TEST_FILES, ...TOOLING_FILES],
        languageOptions: { ecmaVersion: 'latest', globals: { ...globals.node, ...globals.jest } },
    },
];
