import fc from 'fast-check';
import { createPoints } from '../../../e2e/support/createPoints.js';
import {
    AIR_HANDLER,
    BOILER_PLANT,
    listVavPoints,
    recognizeUnits,
} from '../../../e2e/support/recognizeUnits.js';
import { recognizeEquipment } from './recognizeEquipment.js';
import { VOCABULARY } from './vocabulary.js';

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

    test.each([
        ['an outside air value', ['AV; OAT; F']],
        ['a damper', ['AO; Damper; %']],
    ])('a fan coil with %s is still a fan coil', (_, lines) => {
        const fanCoil = ['AI; Room Temp; F', 'AO; Cooling Valve; %', 'BO; Fan'];
        expect(listKinds(recognizeUnits([...fanCoil, ...lines]))).toEqual(['fanCoil']);
    });

    test('names that fit no role are evidence for the kind', () => {
        const lines = ['AI; LWT; F', 'AI; EWT; F', 'AI; OAT; F', 'BV; Condenser Alarm'];
        expect(listKinds(recognizeUnits(lines))).toEqual(['chillerPlant']);
    });

    test('never joins programs, which number every name', () => {
        const listProgram = (lines, number) =>
            [...lines, ...[...'abcdefgh'].map((letter) => `AV; m${letter}x`)].map((line) =>
                line.replace(/^(\w+; [^;]+)/, `$1_${number}`),
            );
        const lines = [
            ...listProgram(AIR_HANDLER, 1),
            ...listProgram(['AI; zone_temp_ai; F', 'BI; fan_status'], 2),
        ];
        const [{ roles }] = recognizeUnits(lines);
        expect(Object.values(roles)).toEqual(['MA-T_1', 'RA-T_1', 'OAD-O_1']);
    });

    test('ignores an unknown word that ends most names', () => {
        const lines = [1, 2, 3, 4].flatMap((number) => listVavPoints(`VAV${number}_`, '_xq'));
        expect(listNames(recognizeUnits(lines))).toEqual(['VAV1', 'VAV2', 'VAV3', 'VAV4']);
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
