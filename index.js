import { registerApp } from './registerApp';
import { createControllerClient } from './services/controller/createControllerClient.js';
import { createPlatform } from './services/platform/createPlatform.js';

const { openSocket, getRandomBytes, ...platform } = createPlatform();

registerApp({
    ...platform,
    createControllerClient: () => createControllerClient({ openSocket, getRandomBytes }),
});
