import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { encodeCalendarEntry } from '../../../services/bacnet/codec/schedulePeriod.js';
import {
    getDateFields,
    matchesPeriod,
} from '../../../services/controller/schedules/matchPeriod.js';
import { defineValue } from '../objects/properties.js';

/** Adds a read-only Calendar object, and returns it in the shape of a schedule's `calendars`. */
export function addCalendar(device, { ref, name, periods }) {
    function includesToday() {
        const today = getDateFields(device.getWallClockMs());
        return periods.some((period) => matchesPeriod(period, today));
    }

    device.addObject(ref, {
        name,
        properties: {
            [PropertyId.PRESENT_VALUE]: defineValue(ApplicationTag.BOOLEAN, includesToday),
            [PropertyId.DATE_LIST]: {
                encode: (writer) =>
                    periods.forEach((period) => encodeCalendarEntry(writer, period)),
            },
        },
    });
    return { [ref]: { name, periods } };
}
