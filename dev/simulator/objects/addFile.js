import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { splitWallClockMs } from '../../../utils/wallClock.js';
import { DevicePropertyId as Id, defineText, defineValue } from './properties.js';

const STREAM_ACCESS = 1;

/** Adds a read-only File object with stream access. `getBytes()` returns its content. */
export function addFile(device, { ref, name, getBytes }) {
    const { date, time } = splitWallClockMs(device.getWallClockMs());
    const file = device.addObject(ref, {
        name,
        properties: {
            [Id.FILE_TYPE]: defineText(device.options, 'application/octet-stream'),
            [Id.FILE_SIZE]: defineValue(ApplicationTag.UNSIGNED, () => getBytes().length),
            [Id.MODIFICATION_DATE]: { encode: (writer) => writer.writeDate(date).writeTime(time) },
            [Id.ARCHIVE]: defineValue(ApplicationTag.BOOLEAN, false),
            [Id.READ_ONLY]: defineValue(ApplicationTag.BOOLEAN, true),
            [Id.FILE_ACCESS_METHOD]: defineValue(ApplicationTag.ENUMERATED, STREAM_ACCESS),
        },
    });
    return Object.assign(file, { getBytes });
}
