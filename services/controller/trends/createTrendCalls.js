import { listTrendLogs } from './listTrendLogs.js';
import { readTrendPage } from './readTrendPage.js';

/** The client's calls for Trend Log objects. */
export function createTrendCalls(getConnection, { readPoints }) {
    return {
        /**
         * Lists the controller's trend logs, without their records.
         *
         * @returns {Promise<{ref: string, name: string, pointRef: ?string, intervalMs: ?number,
         *     point: {name: ?string, type: string, units: ?string, states: ?string[]},
         *     isChangeOfValue: boolean, isEnabled: boolean}[]>} `pointRef` is null unless the log
         *     records a point of this controller. `intervalMs` is null unless the log is polled.
         */
        async listTrendLogs({ signal } = {}) {
            return listTrendLogs(getConnection(), readPoints, { signal });
        },

        /**
         * Reads one page of 200 records, newest page first. Throws LIMIT_EXCEEDED, before reading
         * any, when the range has more than 50,000.
         *
         * @param {string} ref
         * @param {{startWallClockMs: number, endWallClockMs: number}} range By the controller's
         *     clock, both ends included.
         * @param {?object} [page] The `nextPage` of the last result. Omit it for the first page.
         * @returns {Promise<{records: object[], previousRecord: ?object, progress: number,
         *     nextPage: ?object}>} `records` (see toTrendRecord.js) are in logging order. The last
         *     page has no `nextPage`, and has the record before the range if the log holds one.
         *     `progress` runs from 0 to 1.
         */
        async readTrend(ref, range, page, { signal } = {}) {
            return readTrendPage({ connection: getConnection(), ref, signal }, range, page);
        },
    };
}
