import { identifyUnits } from './identifyUnits.js';
import { getTokensKey } from './scopes.js';

/** Returns [{ scope, readings, units }], one for each scope that `readings` have. */
function identifyGroups(readings) {
    const groupByKey = new Map();
    for (const reading of readings) {
        const { scope } = reading;
        if (!groupByKey.has(scope.key)) {
            groupByKey.set(scope.key, { scope, readings: [] });
        }
        groupByKey.get(scope.key).readings.push(reading);
    }
    return [...groupByKey.values()].map((group) => ({
        ...group,
        units: identifyUnits(group.readings, group.scope),
    }));
}

/** Returns those of `readings` whose scope holds a unit. */
function keepUnitReadings(readings) {
    return identifyGroups(readings.filter(Boolean))
        .filter(({ units }) => units.length > 0)
        .flatMap((group) => group.readings);
}

/** A trailing number identifies a unit only if the same name also occurs with another number. */
function listRepeatedInstanceReadings(entries) {
    const readings = entries.map((entry) => entry.byInstance).filter(Boolean);
    const scopeKeysByName = new Map();
    for (const { tokens, scope } of readings) {
        const nameKey = getTokensKey(tokens);
        scopeKeysByName.set(nameKey, (scopeKeysByName.get(nameKey) ?? new Set()).add(scope.key));
    }
    const repeatedKeys = new Set(
        keepUnitReadings(
            readings.filter(({ tokens }) => scopeKeysByName.get(getTokensKey(tokens)).size > 1),
        ).map(({ scope }) => scope.key),
    );
    return readings.filter(({ scope }) => repeatedKeys.has(scope.key));
}

/**
 * Chooses one reading for each of `entries` (see readPoint.js), the most specific whose scope holds
 * a unit, and groups the readings by scope. Returns [{ scope, readings, units }].
 */
export function groupReadings(entries) {
    const readingByRef = new Map();
    const listOpenEntries = () => entries.filter(({ point }) => !readingByRef.has(point.ref));
    const chooseReadings = (readings) =>
        readings.forEach((reading) => readingByRef.set(reading.ref, reading));

    chooseReadings(keepUnitReadings(entries.map((entry) => entry.byRoom)));
    chooseReadings(listRepeatedInstanceReadings(listOpenEntries()));
    chooseReadings(keepUnitReadings(listOpenEntries().map((entry) => entry.byName)));
    chooseReadings(listOpenEntries().map(chooseLastReading).filter(Boolean));
    return identifyGroups([...readingByRef.values()]);
}

function chooseLastReading({ byName, byDescription }) {
    const isSameScope = byName?.scope.key === byDescription?.scope.key;
    return isSameScope ? byName : (byDescription ?? byName);
}
