import { createPoints } from '../../../e2e/support/createPoints.js';
import {
    AIR_HANDLER,
    BOILER_PLANT,
    listVavPoints,
    recognizeUnits,
} from '../../../e2e/support/recognizeUnits.js';
import { EQUIPMENT_KINDS } from './equipmentKinds.js';
import { ROLES } from './roles.js';
import { VOCABULARY } from './vocabulary.js';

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
        ['AV; zone_temp_bavo; F', 'zoneTemp'],
        ['AI; Dischar Temper; F', 'supplyAirTemp'],
        ['BI; Supply Blower On', 'supplyFanStatus'],
        ['AV; Supply Fan; %', 'supplyFanSpeed'],
        ['BO; Cool 1', 'compressorCommand'],
        ['BI; RF-S; ; Return/exhaust fan status', 'returnFanStatus'],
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
        ['a word that only starts a known one', 'BI; Extra Fan Status'],
        ['a "C" that could mean cooling', 'BV; HTG-C'],
        ["a fan's control state", 'MV; FAN-STATE'],
        ['water in place of air', 'AI; CHW Supply Temp; F'],
    ])('a point with %s has no role', (_, line) => {
        expect(findAddedRoles([line])).toEqual({});
    });

    test('a tie between equal names leaves the role empty', () => {
        expect(findAddedRoles(['AI; SA-T; F', 'AI; SA_T; F'])).toEqual({});
    });

    test('a point in the expected units is preferred to one without units', () => {
        expect(findAddedRoles(['AV; Outdoor Temp Sensor', 'AV; OAT BAS; F'])).toEqual({
            outsideAirTemp: 'OAT BAS',
        });
    });

    test("a VAV box never takes the air handler's supply temperature", () => {
        expect(findAddedRoles(['AV; Supply Air Temperature Active; F'], listVavPoints(''))).toEqual(
            {},
        );
    });

    test('a plant does not take "Out Temp", which may be its outlet', () => {
        expect(findAddedRoles(['AI; Boiler Out Temp; F'], BOILER_PLANT)).toEqual({});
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
                ...Object.values(kind.ownPatterns ?? {}).flat(),
            ]),
        ];
        const tags = patterns.join(' ').split(/[ |!]+/);
        expect(tags.filter((tag) => tag && !tag.startsWith('@') && !knownTags.has(tag))).toEqual(
            [],
        );
    });
});
