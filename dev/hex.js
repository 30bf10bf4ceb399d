/** Parses hexadecimal digits, with optional spaces, as tests and packet captures write them. */
export function parseHex(hex) {
    return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

export function formatHex(bytes) {
    return Buffer.from(bytes).toString('hex');
}
