/**
 * The client's calls for analog, binary and multi-state objects. pointModel.js describes Point
 * and PointDetail. Each call except `subscribe` takes a trailing `{ signal }`.
 *
 * @param {() => {pointReader, commandSender, pointSubscriptions}} getDevice
 */
export function createPointCalls(getDevice) {
    return {
        /**
         * Resolves with every Point; only its name, value, units and status flags are read.
         * `onProgress` gets `{ points, loadedCount, totalCount }`, where `points` are the new ones.
         * The list of objects is read again when its length has changed, or `isRefresh` is set.
         */
        listPoints: async (options) => getDevice().pointReader.listPoints(options),

        /**
         * Resolves with a Point for each ref. One that cannot be read has an `errorCode`.
         * `onNewPoints(points)` gets those read for the first time, as each batch arrives.
         */
        readPoints: async (refs, options) => getDevice().pointReader.readPoints(refs, options),

        /** Like readPoints, with nothing cached. `onProgress` gets `{ loadedCount, totalCount }`. */
        readPointDetails: async (refs, options) =>
            getDevice().pointReader.readPointDetails(refs, options),

        /**
         * Resolves with one PointDetail, ahead of background reads. Throws POINT_NOT_FOUND, and
         * the device's error when it is too busy to give the whole point.
         */
        readPoint: async (ref, options) => getDevice().pointReader.readPoint(ref, options),

        /** Makes readPoints read names, units and limits again, as after a new program. */
        clearPointCache: () => getDevice().pointReader.clearCache(),

        /** Resolves with the PointDetail of each point that is commanded or out of service. */
        listHeldPoints: async (options) => getDevice().pointReader.listHeldPoints(options),

        /** Resolves with the Description of each ref, or '' where there is none. */
        readPointDescriptions: async (refs, options) =>
            getDevice().pointReader.readPointDescriptions(refs, options),

        /**
         * Calls `onPoints(points)` with changes that the device reports. This is best effort, so
         * the caller keeps polling. Returns the function that ends the subscription.
         */
        subscribe: (refs, onPoints) => getDevice().pointSubscriptions.subscribe(refs, onPoints),

        /**
         * Resolves with `{ writeStatus, point, error? }`, where `writeStatus` is 'applied',
         * 'preempted', 'mismatch', 'refused' or 'unknown'. It throws only when nothing was sent.
         */
        writePoint: async (ref, value, priority, options) =>
            getDevice().commandSender.writePoint(ref, value, priority, options),

        /** Writes NULL at `priority`. Resolves and throws as writePoint does. */
        release: async (ref, priority, options) =>
            getDevice().commandSender.release(ref, priority, options),
    };
}
