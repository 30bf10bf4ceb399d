/** Returns the refs of the points whose live values `elements` show, without duplicates. */
export function listElementRefs(elements) {
    const refs = elements
        .filter(({ kind }) => kind === 'value' || kind === 'image')
        .flatMap(({ pointRef, statusRef }) => [pointRef, statusRef]);
    return [...new Set(refs.filter(Boolean))];
}
