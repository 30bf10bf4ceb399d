/**
 * Reads several properties of each object, in shared batches.
 *
 * @param {{ref: string, reads: Object<string, object>}[]} objects Each read is a PropertyRead (see
 *     bacnet/codec/readProperty.js) without its ref.
 * @returns {Promise<Object<string, {value: unknown} | {error: Error}>[]>} In the order of
 *     `objects`, each with the keys of its `reads`.
 */
export async function readNamedProperties(connection, objects, options) {
    const results = await connection.readProperties(
        objects.flatMap(({ ref, reads }) => Object.values(reads).map((read) => ({ ref, ...read }))),
        options,
    );
    let resultIndex = 0;
    return objects.map(({ reads }) =>
        Object.fromEntries(Object.keys(reads).map((name) => [name, results[resultIndex++]])),
    );
}
