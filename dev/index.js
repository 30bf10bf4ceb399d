import '@expo/metro-runtime';

import { TextInput } from 'react-native';

import { registerApp } from '../registerApp';
import { createDevServices } from './createDevServices.js';

// BottomSheetTextInput calls this on blur, and react-native-web has only its former name.
TextInput.State.currentlyFocusedInput ??= () => TextInput.State.currentlyFocusedField();

// A browser test sets plenumOptions before the page loads; the console reaches the fakes as plenum.
globalThis.plenum = createDevServices(globalThis.plenumOptions);
registerApp(globalThis.plenum);
