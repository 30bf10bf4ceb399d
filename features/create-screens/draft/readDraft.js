import { classifyPoint } from '../recognition/classifyPoint.js';
import { EQUIPMENT_KINDS } from '../recognition/equipmentKinds.js';
import { ROLES } from '../recognition/roles.js';

/** Returns [roleId, ref] in display order. Roles of a kind that the unit had before are left out. */
export function listAssignedRoles({ kind, roles }) {
    return EQUIPMENT_KINDS[kind].roleIds
        .filter((roleId) => roles[roleId])
        .map((roleId) => [roleId, roles[roleId]]);
}

export function getUnitTitle({ name, kind }) {
    return name.trim() || EQUIPMENT_KINDS[kind].label;
}

/** Returns Map<ref, { unit, roleId }> with the first role of each point that has one. */
export function indexRoles(draft) {
    const roleByRef = new Map();
    for (const unit of draft.units) {
        for (const [roleId, ref] of listAssignedRoles(unit)) {
            if (!roleByRef.has(ref)) {
                roleByRef.set(ref, { unit, roleId });
            }
        }
    }
    return roleByRef;
}

export function isMarkedDifference(draft, ref) {
    return draft.differenceChoices[ref] ?? draft.recognizedDifferenceRefs.has(ref);
}

/** Returns the renamed points that no role or mark of the user's depends on. */
export function listPlainRenamedRefs(draft) {
    const roleByRef = indexRoles(draft);
    return Object.keys(draft.earlierNames).filter(
        (ref) => !roleByRef.has(ref) && !(ref in draft.differenceChoices),
    );
}

/** True if the type and units of `point` are possible for the role. */
export function suitsRole(point, roleId) {
    return ROLES[roleId].measures.includes(classifyPoint(point).measure);
}

/** Orders the points for a role: its present point, the unit's suitable ones, other suitable ones. */
export function rankPointsForRole(draft, unit, roleId) {
    const tiers = [[], [], [], []];
    for (const point of draft.points) {
        if (point.ref === unit.roles[roleId]) {
            tiers[0].push(point);
        } else if (suitsRole(point, roleId)) {
            tiers[draft.unitIdByRef.get(point.ref) === unit.id ? 1 : 2].push(point);
        } else {
            tiers[3].push(point);
        }
    }
    return tiers.flat();
}
