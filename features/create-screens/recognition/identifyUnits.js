import { assignRoles } from './assignRoles.js';
import { EQUIPMENT_KINDS } from './equipmentKinds.js';
import { spellsTag } from './tokenizeName.js';

const MIN_ROLE_COUNT = 3;
const MIN_NAMED_ROLE_COUNT = 2;
const TYPICAL_ROLE_SCORE = 2;
const MARKER_SCORE = 1.5;
const HINT_SCORE = 3.25;

/** Among kinds with equal evidence, the earlier one, which claims less, is chosen. */
const AIR_KINDS = ['fanCoil', 'vavBox', 'airHandler'];
const PLANT_KINDS = ['boilerPlant', 'chillerPlant'];

/** Returns { kind, assignments, score } if `readings` make a unit of `kind`, else null. */
function evaluateKind(kind, readings, { hintedKind, mentionedKind, isNamed }) {
    const { isPlant, markerTags, typicalRoleIds, requiredRoleIds } = EQUIPMENT_KINDS[kind];
    const assignments = assignRoles(kind, readings);
    const hasRole = (roleId) => assignments.has(roleId);
    const hasMarker = readings.some(({ tokens, matches }) =>
        matches[kind].some(({ tags }) =>
            markerTags.some((tag) => tags.includes(tag) && spellsTag(tokens, tag)),
        ),
    );
    const isMentioned = kind === mentionedKind;
    const isHinted = kind === hintedKind;
    const isUnit =
        isHinted && isNamed
            ? assignments.size >= MIN_NAMED_ROLE_COUNT
            : assignments.size >= MIN_ROLE_COUNT &&
              requiredRoleIds.every((roleIds) => roleIds.some(hasRole)) &&
              (!isPlant || hasMarker || isMentioned || isHinted);
    // Controllers of every kind are sent the outside air temperature, so it is no evidence.
    const score =
        assignments.size -
        (hasRole('outsideAirTemp') ? 1 : 0) +
        typicalRoleIds.filter(hasRole).length * TYPICAL_ROLE_SCORE +
        (hasMarker ? MARKER_SCORE : 0) +
        (isMentioned ? MARKER_SCORE : 0) +
        (isHinted ? HINT_SCORE : 0);
    return isUnit ? { kind, assignments, score } : null;
}

function findBestUnit(kinds, readings, scope) {
    return kinds
        .map((kind) => evaluateKind(kind, readings, scope))
        .reduce((best, unit) => (unit && unit.score > (best?.score ?? 0) ? unit : best), null);
}

function canStandAlone({ kind, assignments }) {
    const { standaloneRoleIds } = EQUIPMENT_KINDS[kind];
    return standaloneRoleIds?.some((roleId) => assignments.has(roleId)) ?? true;
}

function listPossibleKinds({ hintedKind, isTagged, isTentative }) {
    if (isTagged && hintedKind) {
        return [hintedKind];
    }
    return isTentative ? AIR_KINDS : [...AIR_KINDS, ...PLANT_KINDS];
}

/**
 * Finds the equipment among readings that share a scope (see readPoint.js): at most one air-side
 * unit, one boiler plant and one chiller plant. Returns [{ kind, assignments }].
 */
export function identifyUnits(readings, scope) {
    const units = [];
    let kinds = listPossibleKinds(scope);
    let freeReadings = readings;
    while (kinds.length > 0 && freeReadings.length >= MIN_NAMED_ROLE_COUNT) {
        const unit = findBestUnit(kinds, freeReadings, units.length === 0 ? scope : {});
        if (!unit) {
            break;
        }
        const takenKinds = AIR_KINDS.includes(unit.kind) ? AIR_KINDS : [unit.kind];
        kinds = kinds.filter((kind) => !takenKinds.includes(kind));
        if (units.length === 0 || canStandAlone(unit)) {
            const takenRefs = new Set([...unit.assignments.values()].map(({ ref }) => ref));
            freeReadings = freeReadings.filter(({ ref }) => !takenRefs.has(ref));
            units.push(unit);
        }
    }
    return units;
}
