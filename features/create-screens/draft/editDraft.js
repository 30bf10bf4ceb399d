/** Each edit takes a draft (see createDraft.js) and returns a new one. */

function updateUnit(draft, unitId, getChanges) {
    const units = draft.units.map((unit) =>
        unit.id === unitId ? { ...unit, ...getChanges(unit) } : unit,
    );
    return { ...draft, units };
}

function omitPoint(roles, omittedRef) {
    return Object.fromEntries(Object.entries(roles).filter(([, ref]) => ref !== omittedRef));
}

export function addUnit(draft, unitId, kind) {
    return { ...draft, units: [...draft.units, { id: unitId, name: '', kind, roles: {} }] };
}

/** The id is remembered, so that the next scan does not bring the unit back. */
export function removeUnit(draft, unitId) {
    return {
        ...draft,
        units: draft.units.filter(({ id }) => id !== unitId),
        removedUnitIds: [...draft.removedUnitIds, unitId],
    };
}

export function renameUnit(draft, unitId, name) {
    return updateUnit(draft, unitId, () => ({ name }));
}

/** Roles that the new kind lacks are kept out of sight, so changing back loses nothing. */
export function changeUnitKind(draft, unitId, kind) {
    return updateUnit(draft, unitId, () => ({ kind }));
}

/** A point has one role in a unit, so it leaves any other. Choosing it accepts its present name. */
export function assignRole(draft, unitId, roleId, ref) {
    const edited = updateUnit(draft, unitId, ({ roles }) => ({
        roles: { ...omitPoint(roles, ref), [roleId]: ref },
    }));
    const isUsedElsewhere = draft.units.some(
        ({ id, roles }) => id !== unitId && Object.values(roles).includes(ref),
    );
    return isUsedElsewhere ? edited : acceptNames(edited, [ref]);
}

export function clearRole(draft, unitId, roleId) {
    return updateUnit(draft, unitId, ({ roles }) => ({ roles: omitPoint(roles, roles[roleId]) }));
}

export function markDifference(draft, ref, isDifference) {
    return { ...draft, differenceChoices: { ...draft.differenceChoices, [ref]: isDifference } };
}

export function acceptNames(draft, refs) {
    const earlierNames = { ...draft.earlierNames };
    refs.forEach((ref) => delete earlierNames[ref]);
    return { ...draft, earlierNames };
}

/** Accepts the new name of a point that is now something else, and takes its roles away. */
export function acceptNameWithoutRoles(draft, ref) {
    const units = draft.units.map((unit) => ({ ...unit, roles: omitPoint(unit.roles, ref) }));
    return acceptNames({ ...draft, units }, [ref]);
}
