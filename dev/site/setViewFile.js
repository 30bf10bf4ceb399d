import {
    VIEW_FILE_NAME,
    VIEW_FILE_REF,
    encodeViewFile,
} from '../../services/controller/views/viewFile.js';
import { addFile } from '../simulator/objects/addFile.js';

/** Encoding validates and hashes a view, so each is encoded once, on its first read. */
const encodedViews = new Map();

function getViewBytes(view) {
    if (!encodedViews.has(view)) {
        encodedViews.set(view, encodeViewFile(view));
    }
    return encodedViews.get(view);
}

/** Breaks the checksum in the header too, so a cached copy of the intact file does not hide it. */
function corruptViewBytes(bytes) {
    const lastChecksumIndex = bytes.lastIndexOf(0x20, bytes.indexOf(0x0a)) - 1;
    const corruptBytes = bytes.slice();
    corruptBytes[lastChecksumIndex] = bytes[lastChecksumIndex] === 0x30 ? 0x31 : 0x30;
    return corruptBytes;
}

/** Replaces the view file of `device`. `state` is 'present', 'absent' or 'corrupt'. */
export function setViewFile(device, view, state) {
    device.removeObject(VIEW_FILE_REF);
    if (state !== 'absent') {
        const getBytes = () =>
            state === 'corrupt' ? corruptViewBytes(getViewBytes(view)) : getViewBytes(view);
        addFile(device, { ref: VIEW_FILE_REF, name: VIEW_FILE_NAME, getBytes });
    }
}
