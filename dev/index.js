import '@expo/metro-runtime';

import { registerApp } from '../registerApp';
import { createDevServices } from './createDevServices.js';

// A browser test sets plenumOptions before the page loads; the console reaches the fakes as plenum.
globalThis.plenum = createDevServices(globalThis.plenumOptions);
registerApp(globalThis.plenum);
