const NUL_PADDING = /\0[^]*$/;

/** Reads a CharacterString without its padding. Returns null when it is empty or undecodable. */
export function readText(reader) {
    return reader.readCharacterString()?.replace(NUL_PADDING, '') || null;
}
