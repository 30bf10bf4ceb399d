import '@expo/metro-runtime';

import { getRandomValues } from 'expo-crypto';

import { registerApp } from '../registerApp';
import { createPreviewFileSystem } from './adapters/createPreviewFileSystem.js';
import { createDevServices } from './createDevServices.js';

// The simulator's login draws its nonces from Web Crypto, which a phone lacks.
globalThis.crypto ??= { getRandomValues };

// A browser test sets plenumOptions before the page loads; the console reaches the fakes as plenum.
globalThis.plenum = createDevServices(
    globalThis.plenumOptions ?? { fileSystem: createPreviewFileSystem() },
);
registerApp(globalThis.plenum);
