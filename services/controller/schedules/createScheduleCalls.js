import { ErrorCode } from '../../../constants/errorCodes.js';
import { getObjectTypeName } from '../../bacnet/codec/objectRef.js';
import { getPointType } from '../points/pointTypes.js';
import { getValueFormat } from './getValueFormat.js';
import { readCalendars } from './readCalendars.js';
import { readPresentValues, readScheduleProperties } from './readScheduleProperties.js';
import { saveSchedule } from './saveSchedule.js';

/** @typedef {import('./scheduleModel.js').Schedule} Schedule */

function listCalendarRefs({ exceptions }) {
    return (exceptions ?? []).flatMap(({ calendarRef }) => calendarRef ?? []);
}

function listPointRefs({ targetRefs = [] }) {
    return targetRefs.filter((ref) => getPointType(ref) !== null);
}

/** Creates the client's schedule calls. `readPoints` is the client's own. */
export function createScheduleCalls(getConnection, { readPoints }) {
    async function readSchedules(refs, options) {
        const connection = getConnection();
        const allProperties = await readScheduleProperties(connection, refs, options);
        const [calendars, points] = await Promise.all([
            readCalendars(
                connection,
                [...new Set(allProperties.flatMap(listCalendarRefs))],
                options,
            ),
            readPoints([...new Set(allProperties.flatMap(listPointRefs))], options),
        ]);
        // A point without a reading still has its units and limits.
        const existingPoints = points.filter(
            ({ errorCode }) => errorCode !== ErrorCode.POINT_NOT_FOUND,
        );
        return allProperties.map((properties) => {
            if (properties.error) {
                return properties;
            }
            const targets = properties.targetRefs.flatMap(
                (ref) => existingPoints.find((point) => point.ref === ref) ?? [],
            );
            const targetNames = targets.map(({ name }) => name);
            return {
                ...properties,
                ...getValueFormat(properties, targets),
                calendars,
                targetNames,
            };
        });
    }

    return {
        /**
         * `isRefresh` reads the controller's object list again, to find added schedules.
         * @returns {Promise<(Schedule|{ref, name, error})[]>} An unreadable one has `error`.
         */
        async listSchedules({ isRefresh, signal } = {}) {
            const refs = await getConnection().listObjects({ isRefresh, signal });
            const scheduleRefs = refs.filter((ref) => getObjectTypeName(ref) === 'schedule');
            return readSchedules(scheduleRefs, { signal });
        },

        /** @returns {Promise<Schedule>} */
        async readSchedule(ref, { signal } = {}) {
            const [schedule] = await readSchedules([ref], { isUserAction: true, signal });
            if (schedule.error) {
                throw schedule.error;
            }
            return schedule;
        },

        /** @returns {Promise<Array>} The `presentValue` of each schedule, in the order of `refs`. */
        async readScheduleValues(refs, { signal } = {}) {
            return readPresentValues(getConnection(), refs, { signal });
        },

        /**
         * Writes the days and exceptions of `schedule`, and reads them back.
         * @param {Schedule} schedule An edited copy of `original`, or `original` to restore it.
         * @param {Schedule} original As readSchedule returned it.
         * @param {{expected?: Schedule, signal?: AbortSignal}} [options] `expected` is what the
         *     controller must still hold; it differs from `original` after a partial save.
         * @returns {Promise<{writeStatus: string, schedule: Schedule|null, error?: Error}>}
         *     `schedule` is the read-back. `writeStatus` is one of:
         *     - 'applied': the controller holds `schedule`.
         *     - 'notSent': stopped before any write; `error` may be SCHEDULE_INVALID or
         *       SCHEDULE_CHANGED.
         *     - 'refused': the controller refused, and is unchanged.
         *     - 'mismatch': it holds something else, such as a part of the changes.
         *     - 'unknown': a write or the read-back was not answered.
         */
        async writeSchedule(schedule, original, { expected = original, signal } = {}) {
            const { weekly, exceptions } = schedule;
            const target = { ...original, weekly, exceptions };
            return saveSchedule(getConnection(), target, { original, expected, signal });
        },
    };
}
