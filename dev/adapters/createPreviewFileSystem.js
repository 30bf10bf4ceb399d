import { Platform } from 'react-native';

import { createMemoryFileSystem } from './createMemoryFileSystem.js';

const STORAGE_KEY = 'plenum.files';

/** An in-memory file system that, in a browser, survives a reload of the tab. */
export function createPreviewFileSystem() {
    if (Platform.OS !== 'web') {
        return createMemoryFileSystem();
    }
    const { sessionStorage } = globalThis;
    const files = new Map(JSON.parse(sessionStorage.getItem(STORAGE_KEY)));
    globalThis.addEventListener('pagehide', () => {
        sessionStorage.setItem(STORAGE_KEY, JSON.stringify([...files]));
    });
    return createMemoryFileSystem(files);
}
