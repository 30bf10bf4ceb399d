import { sortByName } from '../sortByName.js';
import { assignRoles } from './assignRoles.js';
import { EQUIPMENT_KINDS, ZONE_ROLE_IDS } from './equipmentKinds.js';
import { groupReadings } from './groupReadings.js';
import { isTemperatureDifference } from './isTemperatureDifference.js';
import { parseNames } from './parseNames.js';
import { createReadingCache, readPoint } from './readPoint.js';
import { createControllerScope, createProgramScope, indexStructuredViews } from './scopes.js';

const MAX_UNIT_NAME_LENGTH = 40;

/**
 * When a controller has one prefixed unit, its points without a prefix belong to that unit too,
 * unless they make a unit of another kind or one that repeats a role.
 */
function adoptUnprefixedPoints(groups) {
    const controllerGroup = groups.find(({ scope }) => scope.key === '');
    const [unit, ...otherUnits] = groups.flatMap((group) =>
        group === controllerGroup ? [] : group.units,
    );
    if (!controllerGroup || !unit || otherUnits.length > 0) {
        return;
    }
    const isSeparate = controllerGroup.units.some(
        ({ kind, assignments }) =>
            kind !== unit.kind || [...assignments.keys()].some((id) => unit.assignments.has(id)),
    );
    if (!isSeparate) {
        const adopted = assignRoles(unit.kind, controllerGroup.readings);
        unit.assignments = new Map([...adopted, ...unit.assignments]);
        controllerGroup.units = [];
    }
}

/** An outside air sensor that belongs to no one unit serves each unit that lacks its own. */
function shareOutsideAirTemp(units, groups) {
    const sharedReadings = groups
        .filter(({ scope }) => units.some((unit) => unit.scope.key.startsWith(scope.key)))
        .filter(({ scope }) => !scope.isTagged && !scope.isTentative)
        .flatMap(({ readings }) => readings);
    const sensor = assignRoles('airHandler', sharedReadings).get('outsideAirTemp');
    for (const { kind, assignments } of sensor ? units : []) {
        const hasRole = EQUIPMENT_KINDS[kind].roleIds.includes('outsideAirTemp');
        if (hasRole && !assignments.has('outsideAirTemp')) {
            assignments.set('outsideAirTemp', sensor);
        }
    }
}

function getUnitName({ kind, scope, assignments }, units) {
    const { isPlant } = EQUIPMENT_KINDS[kind];
    // A thermostat's points do not say what equipment it drives.
    const isThermostat = [...assignments.keys()].every((roleId) => ZONE_ROLE_IDS.includes(roleId));
    const label = isThermostat ? 'Zone' : EQUIPMENT_KINDS[kind].label;
    const isOnlyPlant = isPlant && units.filter((unit) => unit.kind === kind).length === 1;
    if (scope.label === '' || isOnlyPlant) {
        return label;
    }
    if (/^\d+$/.test(scope.label)) {
        return `${label} ${scope.label}`;
    }
    const isShortLabelUnique = units.every(
        (unit) => unit.scope === scope || unit.scope.shortLabel !== scope.shortLabel,
    );
    const name = (isShortLabelUnique && scope.shortLabel) || scope.label;
    // The end of a long path is the part that differs between units.
    return name.length > MAX_UNIT_NAME_LENGTH ? `…${name.slice(1 - MAX_UNIT_NAME_LENGTH)}` : name;
}

/** Central equipment comes before room units, which a controller can have hundreds of. */
function sortUnits(units) {
    const isRoomUnit = ({ kind }) => kind === 'vavBox' || kind === 'fanCoil';
    return [
        ...sortByName(units.filter((unit) => !isRoomUnit(unit))),
        ...sortByName(units.filter(isRoomUnit)),
    ];
}

/** Returns the unit whose prefix or Structured View is nearest to the point, if only one has it. */
function findOwner({ name, parentScope }, unitsByScopeKey) {
    let owners = unitsByScopeKey.get(parentScope.key);
    let prefixKey = '';
    for (const token of [...name.prefix, ...name.body]) {
        prefixKey += prefixKey === '' ? `/${token.text}` : ` ${token.text}`;
        owners =
            unitsByScopeKey.get(parentScope.key + prefixKey) ??
            unitsByScopeKey.get(prefixKey) ??
            owners;
    }
    return owners?.length === 1 ? owners[0] : null;
}

/**
 * Finds the units of equipment among a controller's points and assigns their roles. A doubtful point
 * gets no role. Present values are not used, so the result does not depend on the weather.
 *
 * @param {{ points: { ref, name, type, units, description? }[],
 *     structuredViews?: { ref, name, memberRefs, annotations }[], deviceName?: string }} controller
 * @returns {{ units: { id, name, kind, roles: { [roleId]: ref } }[],
 *     unitIdByRef: Map<string, string>, differenceRefs: string[] }}
 *     A unit's `id` is the same in every scan. `unitIdByRef` also covers points without a role.
 */
export function recognizeEquipment({ points, structuredViews = [], deviceName = '' }) {
    const cache = createReadingCache();
    const membershipByRef = indexStructuredViews(structuredViews);
    const names = parseNames(
        points.map((point) => point.name),
        cache.partsByWord,
    );
    const controllerScope = createControllerScope(deviceName, names);
    const entries = points.map((point, index) => {
        const name = names[index];
        const defaultScope = name.programNumber
            ? createProgramScope(controllerScope, name.programNumber)
            : controllerScope;
        const { scope = defaultScope, annotation } = membershipByRef.get(point.ref) ?? {};
        return readPoint(point, { name, parentScope: scope, annotation, cache });
    });

    const groups = groupReadings(entries);
    adoptUnprefixedPoints(groups);
    const unitsByScopeKey = new Map();
    for (const { scope, units } of groups.filter((group) => group.units.length > 0)) {
        const getId = (kind) => `${EQUIPMENT_KINDS[kind].isPlant ? kind : 'airSide'}:${scope.key}`;
        unitsByScopeKey.set(
            scope.key,
            units.map((unit) => ({ ...unit, scope, id: getId(unit.kind) })),
        );
    }
    const units = [...unitsByScopeKey.values()].flat();
    shareOutsideAirTemp(units, groups);

    const unitIdByRef = new Map();
    for (const entry of units.length > 0 ? entries : []) {
        const owner = findOwner(entry, unitsByScopeKey);
        if (owner) {
            unitIdByRef.set(entry.point.ref, owner.id);
        }
    }
    return {
        units: sortUnits(
            units.map((unit) => ({
                id: unit.id,
                name: getUnitName(unit, units),
                kind: unit.kind,
                roles: Object.fromEntries(
                    [...unit.assignments].map(([roleId, { ref }]) => [roleId, ref]),
                ),
            })),
        ),
        unitIdByRef,
        differenceRefs: entries
            .filter(({ point, name }) => isTemperatureDifference(point, name, cache.partsByWord))
            .map(({ point }) => point.ref),
    };
}
