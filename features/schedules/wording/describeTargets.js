/** "Sets Occupancy, Fan mode", or null for a schedule that sets no known point. */
export function describeTargets({ targetNames }) {
    return targetNames.length > 0 ? `Sets ${targetNames.join(', ')}` : null;
}
