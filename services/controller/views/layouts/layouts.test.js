import fc from 'fast-check';
import { encodeViewFile } from '../viewFile.js';
import { MAX_VIEW_BYTES, parseView } from '../viewSchema.js';
import { buildEquipmentPage } from './buildEquipmentPage.js';
import { buildTilePage } from './buildTilePage.js';

const TYPES = ['airHandler', 'vavBox', 'fanCoil', 'boilerPlant', 'chillerPlant'];
const ROLE_IDS = [
    ...['supplyAirTemp', 'supplyAirSetpoint', 'returnAirTemp', 'mixedAirTemp', 'outsideAirTemp'],
    ...['outsideAirDamper', 'returnAirDamper', 'filterPressure', 'filterStatus', 'heatingValve'],
    ...['supplyFanSpeed', 'supplyFanStatus', 'supplyFanCommand', 'occupancy', 'operatingState'],
    ...['zoneTemp', 'zoneSetpoint', 'damperPosition', 'airflow', 'supplyWaterTemp', 'pumpSpeed'],
    ...['pumpStatus', 'plantStatus', 'plantLoad', 'mixingValve', 'roleWithoutSchematicPart'],
];

function buildPage(type, roleIds) {
    const roles = roleIds.map((role, index) => [
        role,
        { pointRef: `analog-value:${index}`, pointName: `NAME-${role}`, label: role },
    ]);
    return buildEquipmentPage({
        id: 'unit',
        title: 'Unit',
        type,
        roles: Object.fromEntries(roles),
    });
}

function assertForAnyRoles(checkPage) {
    fc.assert(
        fc.property(
            fc.constantFrom(...TYPES),
            fc.subarray(ROLE_IDS, { size: 'max' }),
            (type, roleIds) => {
                checkPage(buildPage(type, roleIds), roleIds);
            },
        ),
        { seed: 47808, numRuns: 100 },
    );
}

test('builds a valid page from any subset of roles', () => {
    assertForAnyRoles((page) => expect(parseView({ pages: [page] }).pages).toMatchObject([page]));
});

test('gives each point exactly one tile or row, which has room for its full name', () => {
    assertForAnyRoles((page, roleIds) => {
        const cards = page.elements.filter(({ style }) => style === 'tile' || style === 'row');
        expect(cards.map(({ pointName }) => pointName).sort()).toEqual(
            roleIds.map((role) => `NAME-${role}`).sort(),
        );
    });
});

test('draws no equipment that has no point', () => {
    const symbols = buildPage('airHandler', ['heatingValve']).elements.map(({ symbol }) => symbol);

    expect(symbols).toContain('heating-coil');
    expect(symbols).not.toContain('cooling-coil');
});

test('binds a fan to its speed and takes its status as proof', () => {
    const { elements } = buildPage('airHandler', [
        'supplyFanCommand',
        'supplyFanSpeed',
        'supplyFanStatus',
    ]);

    expect(elements.find(({ symbol }) => symbol === 'fan')).toMatchObject({
        pointRef: 'analog-value:1',
        statusRef: 'analog-value:2',
    });
});

test('fits 3,000 tiles with 60-character names in one view file', () => {
    const pages = Array.from({ length: 6 }, (_, pageIndex) => {
        const bindings = Array.from({ length: 500 }, (_, index) => ({
            pointRef: `multi-state-value:${pageIndex * 500 + index}`,
            pointName: 'N'.repeat(60),
        }));
        return buildTilePage({ id: `p${pageIndex}`, title: 'Points', sections: [{ bindings }] });
    });

    expect(encodeViewFile({ pages }).length).toBeLessThan(MAX_VIEW_BYTES);
});
