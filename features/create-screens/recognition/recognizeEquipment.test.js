import fc from 'fast-check';
import { createPoints } from '../../../e2e/support/createPoints.js';
import { EQUIPMENT_KINDS } from './equipmentKinds.js';
import { recognizeEquipment } from './recognizeEquipment.js';
import { ROLES } from './roles.js';
import { VOCABULARY } from './vocabulary.js';

const AIR_HANDLER = ['AI; MA-T; F', 'AI; RA-T; F', 'AO; OAD-O; %'];
const BOILER_PLANT = ['AI; HWS-T; F', 'AI; HWR-T; F', 'BI; BLR-S'];
const listVavPoints = (prefix, suffix = '') => [
    `AI; ${prefix}ZN-T${suffix}; F`,
    `AI; ${prefix}SA-F${suffix}; cfm`,
    `AO; ${prefix}DPR-O${suffix}; %`,
];

/** Returns the recognised units, with point names in place of refs. */
function recognizeUnits(lines, options) {
    const points = createPoints(lines);
    const getName = (ref) => points.find((point) => point.ref === ref).name;
    return recognizeEquipment({ points, ...options }).units.map(({ name, kind, roles }) => ({
        name,
        kind,
        roles: Object.fromEntries(Object.entries(roles).map(([id, ref]) => [id, getName(ref)])),
    }));
}

/** Returns the roles that `lines` take beside the points of a known unit. */
function findAddedRoles(lines, unitLines = AIR_HANDLER) {
    const [{ roles }] = recognizeUnits([...unitLines, ...lines]);
    const addedNames = createPoints(lines).map(({ name }) => name);
    return Object.fromEntries(
        Object.entries(roles).filter(([, name]) => addedNames.includes(name)),
    );
}

describe('roles', () => {
    test.each([
        ['AI; SA-T; F', 'supplyAirTemp'],
        ['AI; DAT', 'supplyAirTemp'],
        ['AI; SupplyAirTemp; F', 'supplyAirTemp'],
        ['AI; DISCHARGE_AIR; F', 'supplyAirTemp'],
        ['AI; UI22 Supply Temperature (F); F', 'supplyAirTemp'],
        ['AV; sat_stat_1; F', 'supplyAirTemp'],
        ['AO; CLG-O; %', 'coolingValve'],
        ['BI; sf_status', 'supplyFanStatus'],
        ['BO; Supply Fan Start/Stop', 'supplyFanCommand'],
        ['AI; Space Temp; F', 'zoneTemp'],
        ['AI; SPT; F', 'zoneTemp'],
        ['AV; EFFCLGSP; F', 'zoneCoolingSetpoint'],
        ['AV; SA-SP; F', 'supplyAirSetpoint'],
        ['AI; SA-SP; inH2O', 'ductStatic'],
        ['AV; Duct Static SP; inH2O', 'ductStaticSetpoint'],
        ['AI; AI_7; F; Discharge air temperature', 'supplyAirTemp'],
        ['AI; SAT; F; Range 0-200', 'supplyAirTemp'],
        ['AV; SA_SPT', 'supplyAirSetpoint'],
        ['AI; Supply Fan Status', 'supplyFanStatus'],
        ['BV; Schedule', 'occupancy'],
    ])('"%s" is %s', (line, roleId) => {
        expect(Object.keys(findAddedRoles([line]))).toEqual([roleId]);
    });

    test.each([
        ['an unknown qualifier before it', 'AI; Kitchen Supply Temp; F'],
        ['an unknown qualifier after it', 'AI; Supply Temp Kitchen; F'],
        ['an unknown qualifier in its description', 'AI; AI_7; F; Kitchen supply temp'],
        ['a limit', 'AV; SAT High Limit; F'],
        ['an alarm', 'BV; SF Status Alarm'],
        ['an offset', 'AV; Zone Setpoint Offset; F'],
        ['a PID term', 'AV; Cooling Valve Gain'],
        ['a word that only contains an acronym', 'AV; sat_ratio; F'],
        ['a motion sensor', 'BI; OCC-S'],
        ['a status without units', 'AV; SAT Status'],
        ['a run time', 'AV; Supply Fan Runtime; h'],
        ['conflicting units', 'AI; SA-T; %'],
        ['a conflicting object type', 'AO; SA-T; F'],
        ['a description of a limit', 'AV; SA-T; F; Supply air low limit'],
        ['a description of another role', 'AI; SA-T; F; Outside air temperature'],
        ['the number of a room', 'AI; Room 12 Supply Temp; F'],
        ['an analog start threshold', 'AV; Reheat Start; %'],
        ["another unit's value", 'AV; link_sat; F'],
        ['exhaust air in its description only', 'AV; Fan Speed; %; Lab exhaust fan'],
        ['exhaust air in its name only', 'BI; EF-S; ; Fan status'],
        ['a plain setpoint and no zone sensor', 'AV; Cooling Setpoint; F'],
        ['water in place of air', 'AI; CHW Supply Temp; F'],
    ])('a point with %s has no role', (_, line) => {
        expect(findAddedRoles([line])).toEqual({});
    });

    test('a tie between different meanings leaves the role empty', () => {
        expect(findAddedRoles(['AI; SAT; F', 'AI; Supply Duct Temp; F'])).toEqual({});
    });

    test('the first of two synonyms takes the role', () => {
        expect(findAddedRoles(['AI; OAT; F', 'AI; OaTemp; F'])).toEqual({ outsideAirTemp: 'OAT' });
    });

    test('discharge air is preferred to supply air', () => {
        expect(findAddedRoles(['AI; SAT; F', 'AI; DAT; F'])).toEqual({ supplyAirTemp: 'DAT' });
    });

    test("the setpoint in control is preferred to a room dial's", () => {
        const lines = ['AI; RM STPT DIAL; F', 'AO; CTL STPT; F'];
        expect(findAddedRoles(lines, listVavPoints(''))).toEqual({ zoneSetpoint: 'CTL STPT' });
    });

    test('"No" before a number is ignored', () => {
        expect(findAddedRoles(['BI; Boiler No2 Status'], BOILER_PLANT)).toEqual({
            plant2Status: 'Boiler No2 Status',
        });
    });

    test('no one of several numbered sensors takes the role', () => {
        expect(findAddedRoles(['AI; Zone 1 Temp; F', 'AV; Zone 2 Temp; F'])).toEqual({});
    });

    test('the setpoint in effect is preferred to the occupied one', () => {
        expect(findAddedRoles(['AV; CLGOCC-SP; F', 'AV; EFFCLG-SP; F'])).toEqual({
            zoneCoolingSetpoint: 'EFFCLG-SP',
        });
    });

    test('a command is preferred to its feedback', () => {
        expect(findAddedRoles(['AV; CCV Feedback; %', 'AV; CCV Cmd; %'])).toEqual({
            coolingValve: 'CCV Cmd',
        });
    });

    test("one pump never takes another pump's point", () => {
        expect(findAddedRoles(['BO; HWP3-C', 'BI; HWP4-S'], BOILER_PLANT)).toEqual({
            pumpCommand: 'HWP3-C',
            pump2Status: 'HWP4-S',
        });
    });

    test("a boiler plant never takes a chiller's point", () => {
        expect(findAddedRoles(['AI; Chiller Load; %'], BOILER_PLANT)).toEqual({});
    });

    test('every tag of every pattern is in the vocabulary', () => {
        const knownTags = new Set(Object.keys(VOCABULARY).flatMap((key) => key.split(' ')));
        const patterns = [
            ...Object.values(ROLES).flatMap((role) => [...role.patterns, role.optional]),
            ...Object.values(EQUIPMENT_KINDS).flatMap((kind) => [
                kind.contextTags,
                ...Object.values(kind.extraPatterns).flat(),
            ]),
        ];
        const tags = patterns.join(' ').split(/[ |]+/);
        expect(tags.filter((tag) => tag && !tag.startsWith('@') && !knownTags.has(tag))).toEqual(
            [],
        );
    });
});

describe('units', () => {
    const listNames = (units) => units.map(({ name }) => name);
    const listKinds = (units) => units.map(({ kind }) => kind);

    test.each([
        ['airHandler', AIR_HANDLER],
        ['vavBox', listVavPoints('')],
        ['fanCoil', ['AI; Room Temp; F', 'BO; Compressor', 'BO; Reversing Valve']],
        ['boilerPlant', BOILER_PLANT],
        ['chillerPlant', ['AI; CHWS-T; F', 'AI; CHWR-T; F', 'BO; CH1-EN']],
    ])('recognises kind %s from its points', (kind, lines) => {
        expect(listKinds(recognizeUnits(lines))).toEqual([kind]);
    });

    test.each([
        ['equipment tags', ['VAV-1.', ''], ['VAV-2.', ''], ['VAV-1', 'VAV-2']],
        ['tags after a path', ['NAE1/VAV-1.', ''], ['NAE1/VAV-2.', ''], ['VAV-1', 'VAV-2']],
        ['paths', ['L1/VAV-1.', ''], ['L2/VAV-1.', ''], ['L1/VAV-1', 'L2/VAV-1']],
        ['trailing tags', ['', '|vav-1'], ['', '|vav-2'], ['vav-1', 'vav-2']],
        ['names after a bar', ['', '|Lobby'], ['', '|Stair 2'], ['Lobby', 'Stair 2']],
        ['locations', ['Lab Door.', ''], ['Lab Tank.', ''], ['Lab Door', 'Lab Tank']],
        ['room names', ['Lobby ', ''], ['Stair ', ''], ['Lobby', 'Stair']],
        ['room numbers', ['RM-101A.', ''], ['RM-102.', ''], ['RM-101A', 'RM-102']],
        [
            'tags with a room',
            ['VAV Room 1/', ''],
            ['VAV Room 2/', ''],
            ['VAV Room 1', 'VAV Room 2'],
        ],
        [
            'text after a tag',
            ['VAV-1 Open.', ''],
            ['VAV-1 Door.', ''],
            ['VAV-1 Door', 'VAV-1 Open'],
        ],
        ['trailing numbers', ['', '_1'], ['', '_2'], ['VAV box 1', 'VAV box 2']],
    ])('separates units by %s', (_, first, second, expectedNames) => {
        const lines = [...listVavPoints(...first), ...listVavPoints(...second)];
        expect(listNames(recognizeUnits(lines))).toEqual(expectedNames);
    });

    test.each([
        ['an exhaust box', ['AI; Extract Temp; F', 'AO; EA-DPR; %', 'AI; Duct Pressure; inH2O']],
        ['an exhaust box with a tag', ['AI; EaVav1Flow; cfm', 'AV; EaVav1FlowSpt; cfm']],
        ["a chiller's circuit", ['AI; Disch Temp; F', 'AO; Fan Speed; %', 'BI; Fan Status']],
        ['a lettered circuit', ['AI; LWT; F', 'AI; EWT; F', 'AI; DP_B']],
        ['an airflow sensor', ['AI; Airflow; cfm', 'AI; CO2', 'AI; Humidity']],
    ])('finds no unit in %s', (_, lines) => {
        expect(recognizeUnits(lines)).toEqual([]);
    });

    test("a point that takes no role is still evidence for its plant's kind", () => {
        const lines = [
            'AI; Header Temp; F',
            'AI; Return Temp; F',
            'AI; OAT; F',
            'AI; Boiler Outlet; F',
        ];
        expect(listKinds(recognizeUnits(lines))).toEqual(['boilerPlant']);
    });

    test('joins the spellings of one equipment tag', () => {
        const [{ roles }] = recognizeUnits(['AO; AHU1.CLG-O; %', 'AI; ahu_01 SAT; F']);
        expect(roles).toEqual({ coolingValve: 'AHU1.CLG-O', supplyAirTemp: 'ahu_01 SAT' });
    });

    test('separates units by Structured View, through views that only sort points', () => {
        const lines = [...listVavPoints(''), ...listVavPoints('')];
        const refs = createPoints(lines).map(({ ref }) => ref);
        const structuredViews = [
            { ref: 'structured-view:1', name: 'Lobby', memberRefs: ['structured-view:3', refs[2]] },
            { ref: 'structured-view:2', name: 'Library', memberRefs: refs.slice(3) },
            { ref: 'structured-view:3', name: 'Inputs', memberRefs: refs.slice(0, 2) },
        ];
        expect(listNames(recognizeUnits(lines, { structuredViews }))).toEqual(['Library', 'Lobby']);
    });

    test('reads roles from the annotations of a Structured View that contains itself', () => {
        const lines = ['AI; X1; F', 'BO; X2'];
        const memberRefs = [...createPoints(lines).map(({ ref }) => ref), 'structured-view:1'];
        const annotations = ['Room temp', 'Fan command'];
        const structuredViews = [
            { ref: 'structured-view:1', name: 'FCU-4', memberRefs, annotations },
        ];
        expect(recognizeUnits(lines, { structuredViews })).toEqual([
            { name: 'FCU-4', kind: 'fanCoil', roles: { zoneTemp: 'X1', supplyFanCommand: 'X2' } },
        ]);
    });

    test('finds a plant beside an air handler without a prefix', () => {
        const units = recognizeUnits([...AIR_HANDLER, ...BOILER_PLANT]);
        expect(listKinds(units)).toEqual(['airHandler', 'boilerPlant']);
    });

    test("does not take an air handler's coil for a plant", () => {
        const coil = ['AI; HWS-T; F', 'AI; HWR-T; F', 'BO; HWP-C'];
        expect(listKinds(recognizeUnits([...AIR_HANDLER, ...coil]))).toEqual(['airHandler']);
    });

    test('gives a shared outside air sensor to each air handler', () => {
        const prefixLines = (prefix) =>
            AIR_HANDLER.map((line) => line.replace('; ', `; ${prefix}`));
        const units = recognizeUnits([
            'AI; OAT; F',
            ...prefixLines('AH1 '),
            ...prefixLines('AH2 '),
        ]);
        expect(units.map(({ roles }) => roles.outsideAirTemp)).toEqual(['OAT', 'OAT']);
    });

    test('gives a point at most one role in a unit, whatever its name', () => {
        const spellings = Object.values(VOCABULARY).join(' ').split(/\s+/);
        const word = fc.oneof(fc.constantFrom(...spellings, '1', 'constructor'), fc.string());
        const line = fc
            .tuple(fc.constantFrom('AI', 'AO', 'BV', 'MV'), fc.array(word, { maxLength: 4 }))
            .map(([type, words]) => `${type}; ${words.join('_')}`);
        fc.assert(
            fc.property(fc.array(line, { maxLength: 40 }), (lines) => {
                const points = createPoints([...AIR_HANDLER, ...lines]);
                for (const { roles } of recognizeEquipment({ points }).units) {
                    expect(new Set(Object.values(roles)).size).toBe(Object.keys(roles).length);
                }
            }),
            { seed: 1, numRuns: 100 },
        );
    });
});

describe('temperature differences', () => {
    test.each([
        ['AV; Zone Deadband; F', true],
        ['AV; STPTOFFSET; F', true],
        ['AI; VAV-1.WC-ADJ; F', true],
        ['AV; CHW Delta T; F', true],
        ['AV; AV_12; F; Cooling dead band', true],
        ['AV; Zone Setpoint; F; Zone setpoint before the offset', false],
        ['AI; OA-DB; F', false],
        ['AI; Delta Panel.Zone Temp; F', false],
        ['AV; Damper Offset; %', false],
    ])('"%s": %s', (line, isDifference) => {
        const { differenceRefs } = recognizeEquipment({ points: createPoints([line]) });
        expect(differenceRefs.length === 1).toBe(isDifference);
    });
});
