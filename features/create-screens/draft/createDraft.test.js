import { createPoints } from '../../../e2e/support/createPoints.js';
import { collectPointSettings } from '../../../services/controller/views/collectPointSettings.js';
import { buildView } from '../pages/buildView.js';
import { createDraft, getAssignments } from './createDraft.js';
import {
    acceptNames,
    acceptNameWithoutRoles,
    assignRole,
    changeUnitKind,
    clearRole,
    markDifference,
    removeUnit,
} from './editDraft.js';
import {
    isMarkedDifference,
    listAssignedRoles,
    listPlainRenamedRefs,
    rankPointsForRole,
} from './readDraft.js';

const LINES = ['AI; SA-T; F', 'AI; MA-T; F', 'AO; CLG-O; %', 'AI; X17; F', 'AV; Deadband; F'];
const POINTS = createPoints(LINES);
const [SUPPLY, MIXED, VALVE, UNKNOWN, DEADBAND] = POINTS.map(({ ref }) => ref);
const FIRST_DRAFT = createDraft({ points: POINTS });
const UNIT_ID = FIRST_DRAFT.units[0].id;

function saveDraft(draft) {
    const createdScreens = { view: buildView(draft).view, assignments: getAssignments(draft) };
    return JSON.parse(JSON.stringify(createdScreens));
}

function reviewAgain(draft, points = POINTS) {
    return createDraft({ points }, saveDraft(draft));
}

function renamePoints(namesByRef) {
    return POINTS.map((point) => ({ ...point, name: namesByRef[point.ref] ?? point.name }));
}

function getSavedName(draft, ref) {
    return collectPointSettings(saveDraft(draft).view).get(ref).pointName;
}

describe('editing', () => {
    test('a point leaves its role when it takes another in the same unit', () => {
        const [{ roles }] = assignRole(FIRST_DRAFT, UNIT_ID, 'returnAirTemp', MIXED).units;
        expect(roles).toEqual({ supplyAirTemp: SUPPLY, returnAirTemp: MIXED, coolingValve: VALVE });
    });

    test('another kind shows only its own roles', () => {
        const [unit] = changeUnitKind(FIRST_DRAFT, UNIT_ID, 'vavBox').units;
        expect(listAssignedRoles(unit)).toEqual([['supplyAirTemp', SUPPLY]]);
    });

    test('changing the kind back restores the roles', () => {
        const asVavBox = changeUnitKind(FIRST_DRAFT, UNIT_ID, 'vavBox');
        expect(changeUnitKind(asVavBox, UNIT_ID, 'airHandler')).toEqual(FIRST_DRAFT);
    });

    test('the picker lists the present point first and unsuitable points last', () => {
        const points = rankPointsForRole(FIRST_DRAFT, FIRST_DRAFT.units[0], 'supplyAirTemp');
        expect([points[0].ref, points.at(-1).ref]).toEqual([SUPPLY, VALVE]);
    });
});

describe('a later review', () => {
    test('keeps a role that the user assigned', () => {
        const draft = reviewAgain(assignRole(FIRST_DRAFT, UNIT_ID, 'supplyAirTemp', UNKNOWN));
        expect(draft.units[0].roles.supplyAirTemp).toBe(UNKNOWN);
    });

    test('keeps a cleared role empty', () => {
        const draft = reviewAgain(clearRole(FIRST_DRAFT, UNIT_ID, 'supplyAirTemp'));
        expect(draft.units[0].roles).not.toHaveProperty('supplyAirTemp');
    });

    test('does not bring back a removed unit', () => {
        expect(reviewAgain(removeUnit(FIRST_DRAFT, UNIT_ID)).units).toEqual([]);
    });

    test('keeps a difference unmarked', () => {
        const draft = reviewAgain(markDifference(FIRST_DRAFT, DEADBAND, false));
        expect(isMarkedDifference(draft, DEADBAND)).toBe(false);
    });

    test('fills an empty role with a point that is new', () => {
        const points = createPoints([...LINES, 'AI; RA-T; F']);
        expect(reviewAgain(FIRST_DRAFT, points).units[0].roles.returnAirTemp).toBe(
            points.at(-1).ref,
        );
    });

    test('drops and counts a point that is gone', () => {
        const draft = reviewAgain(FIRST_DRAFT, POINTS.slice(1));
        expect(draft.units[0].roles).not.toHaveProperty('supplyAirTemp');
        expect(draft.missingPointCount).toBe(1);
    });

    test('does not repeat a unit whose points got a prefix', () => {
        const points = POINTS.map((point) => ({ ...point, name: `AHU1.${point.name}` }));
        expect(reviewAgain(FIRST_DRAFT, points).units).toHaveLength(1);
    });

    test('reports choices that cannot be read, and matches afresh', () => {
        const draft = createDraft(
            { points: POINTS },
            { ...saveDraft(FIRST_DRAFT), assignments: 7 },
        );
        expect(draft).toMatchObject({ hasLostChoices: true, units: FIRST_DRAFT.units });
    });
});

describe('a renamed point', () => {
    const draft = reviewAgain(FIRST_DRAFT, renamePoints({ [SUPPLY]: 'PH-T', [DEADBAND]: 'Limit' }));

    test('keeps its earlier name in the view until it is reviewed', () => {
        expect(getSavedName(draft, SUPPLY)).toBe('SA-T');
    });

    test('gets its new name once that is accepted', () => {
        expect(getSavedName(acceptNames(draft, [SUPPLY]), SUPPLY)).toBe('PH-T');
    });

    test('can be accepted without its role', () => {
        const accepted = acceptNameWithoutRoles(draft, SUPPLY);
        expect(getSavedName(accepted, SUPPLY)).toBe('PH-T');
        expect(accepted.units[0].roles).not.toHaveProperty('supplyAirTemp');
    });

    test('is not accepted in bulk while it has a role', () => {
        expect(listPlainRenamedRefs(draft)).toEqual([DEADBAND]);
    });

    test('loses a difference mark that came from its earlier name', () => {
        expect(isMarkedDifference(draft, DEADBAND)).toBe(false);
    });
});
