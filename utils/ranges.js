/** A range is `{ min, max }`, in which a limit that is not a finite number is unknown. */

function findTightestLimit(choose, limits) {
    const knownLimits = limits.filter(Number.isFinite);
    return knownLimits.length > 0 ? choose(...knownLimits) : null;
}

/** Returns the range that lies within all of `ranges`. An unknown limit is null. */
export function intersectRanges(ranges) {
    return {
        min: findTightestLimit(
            Math.max,
            ranges.map(({ min }) => min),
        ),
        max: findTightestLimit(
            Math.min,
            ranges.map(({ max }) => max),
        ),
    };
}
