/** Joins byte sequences (Uint8Arrays or arrays of numbers) into one new Uint8Array. */
export function concatBytes(parts) {
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}
