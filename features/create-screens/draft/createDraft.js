import { z } from 'zod';
import { collectPointSettings } from '../../../services/controller/views/collectPointSettings.js';
import { isPointRenamed } from '../../../services/session/commandRules.js';
import { EQUIPMENT_KINDS } from '../recognition/equipmentKinds.js';
import { recognizeEquipment } from '../recognition/recognizeEquipment.js';
import { sortByName } from '../sortByName.js';
import { listAssignedRoles } from './readDraft.js';

const assignmentsSchema = z.object({
    units: z.array(
        z.object({
            id: z.string(),
            name: z.string(),
            kind: z.enum(Object.keys(EQUIPMENT_KINDS)),
            roles: z.record(z.string(), z.string()),
        }),
    ),
    removedUnitIds: z.array(z.string()),
    differenceChoices: z.record(z.string(), z.boolean()),
});

const NO_ASSIGNMENTS = { units: [], removedUnitIds: [], differenceChoices: {} };

function filterEntries(object, isKept) {
    return Object.fromEntries(Object.entries(object).filter(isKept));
}

/** Keeps the saved roles whose points remain, and fills empty roles only with points that are new. */
function mergeUnit(savedUnit, recognizedUnit, { pointByRef, earlierSettings }) {
    const recognizedRoles = recognizedUnit?.kind === savedUnit.kind ? recognizedUnit.roles : {};
    const roles = {
        ...filterEntries(recognizedRoles, ([, ref]) => !earlierSettings.has(ref)),
        ...filterEntries(savedUnit.roles, ([, ref]) => pointByRef.has(ref)),
    };
    return { ...savedUnit, roles };
}

function mergeUnits(saved, recognizedUnits, context) {
    const recognizedById = new Map(recognizedUnits.map((unit) => [unit.id, unit]));
    const keptUnits = saved.units.map((unit) =>
        mergeUnit(unit, recognizedById.get(unit.id), context),
    );
    const knownIds = new Set([...saved.removedUnitIds, ...saved.units.map(({ id }) => id)]);
    const listOwnRefs = ({ roles: { outsideAirTemp, ...ownRoles } }) => Object.values(ownRoles);
    const usedRefs = new Set(keptUnits.flatMap(listOwnRefs));
    const newUnits = recognizedUnits.filter(
        (unit) => !knownIds.has(unit.id) && !listOwnRefs(unit).some((ref) => usedRefs.has(ref)),
    );
    return [...keptUnits, ...newUnits];
}

/**
 * Recognises the scanned points and lays the user's saved choices, if any, over the result.
 *
 * @param {{ points, structuredViews?, deviceName? }} scan
 * @param {{ view, assignments } | null} createdScreens
 * @returns The draft that the review edits. `units`, `removedUnitIds` and `differenceChoices`
 *     ({ [ref]: boolean }) are the user's choices. `earlierNames` ({ [ref]: name }) holds the renamed
 *     points that are not reviewed yet. The other fields describe the scan and never change.
 */
export function createDraft(scan, createdScreens = null) {
    const { units, unitIdByRef, differenceRefs } = recognizeEquipment(scan);
    const saved = assignmentsSchema.safeParse(createdScreens?.assignments).data;
    const earlierSettings = createdScreens ? collectPointSettings(createdScreens.view) : new Map();
    const getEarlierName = (ref) => earlierSettings.get(ref)?.pointName ?? '';

    const points = sortByName(scan.points);
    const pointByRef = new Map(points.map((point) => [point.ref, point]));
    const renamedPoints = points.filter((point) =>
        isPointRenamed(point, { pointName: getEarlierName(point.ref) }),
    );
    const choices = saved ?? NO_ASSIGNMENTS;
    return {
        units: mergeUnits(choices, units, { pointByRef, earlierSettings }),
        removedUnitIds: choices.removedUnitIds,
        differenceChoices: filterEntries(choices.differenceChoices, ([ref]) => pointByRef.has(ref)),
        earlierNames: Object.fromEntries(
            renamedPoints.map(({ ref }) => [ref, getEarlierName(ref)]),
        ),
        points,
        pointByRef,
        unitIdByRef,
        recognizedDifferenceRefs: new Set(differenceRefs),
        missingPointCount: [...earlierSettings.keys()].filter((ref) => !pointByRef.has(ref)).length,
        hasLostChoices: createdScreens !== null && saved === undefined,
    };
}

/** Returns the user's choices as the JSON that is saved beside the view. */
export function getAssignments({ units, removedUnitIds, differenceChoices }) {
    return {
        units: units.map((unit) => ({
            ...unit,
            roles: Object.fromEntries(listAssignedRoles(unit)),
        })),
        removedUnitIds,
        differenceChoices,
    };
}
