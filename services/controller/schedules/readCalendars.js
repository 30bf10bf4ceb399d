import { PropertyId } from '../../../constants/bacnetProperties.js';
import { decodeCalendarEntry } from '../../bacnet/codec/schedulePeriod.js';
import { readText } from '../device/readText.js';

const DATE_LIST_REQUEST = {
    propertyId: PropertyId.DATE_LIST,
    decode: (reader) => reader.readList(decodeCalendarEntry),
    valueLength: 100,
};

/**
 * Reads Calendar objects.
 * @returns {Promise<Object<string, {name: string, periods: object[]}|null>>} By ref; null for a
 *     calendar whose dates the controller does not return.
 */
export async function readCalendars(connection, refs, options) {
    const requests = refs.flatMap((ref) => [
        { ref, propertyId: PropertyId.OBJECT_NAME, decode: readText },
        { ref, ...DATE_LIST_REQUEST },
    ]);
    const results = await connection.readProperties(requests, options);
    return Object.fromEntries(
        refs.map((ref, index) => {
            const [name, dateList] = results.slice(index * 2, index * 2 + 2);
            return [
                ref,
                dateList.error ? null : { name: name.value ?? ref, periods: dateList.value },
            ];
        }),
    );
}
