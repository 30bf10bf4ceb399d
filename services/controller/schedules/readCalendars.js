import { PropertyId } from '../../../constants/bacnetProperties.js';
import { decodeCalendarEntry } from '../../bacnet/codec/schedulePeriod.js';
import { readNamedProperties } from '../device/readNamedProperties.js';
import { readText } from '../device/readText.js';

const CALENDAR_READS = {
    name: { propertyId: PropertyId.OBJECT_NAME, decode: readText },
    dateList: {
        propertyId: PropertyId.DATE_LIST,
        decode: (reader) => reader.readList(decodeCalendarEntry),
        valueLength: 100,
    },
};

/**
 * Reads Calendar objects.
 * @returns {Promise<Object<string, {name: string, periods: object[]}|null>>} By ref; null for a
 *     calendar whose dates the controller does not return.
 */
export async function readCalendars(connection, refs, options) {
    const objects = refs.map((ref) => ({ ref, reads: CALENDAR_READS }));
    const results = await readNamedProperties(connection, objects, options);
    return Object.fromEntries(
        refs.map((ref, index) => {
            const { name, dateList } = results[index];
            return [
                ref,
                dateList.error ? null : { name: name.value ?? ref, periods: dateList.value },
            ];
        }),
    );
}
