import { createPoints } from '../../../e2e/support/createPoints.js';
import { collectPointSettings } from '../../../services/controller/views/collectPointSettings.js';
import { encodeViewFile } from '../../../services/controller/views/viewFile.js';
import { MAX_PAGE_COUNT, parseView } from '../../../services/controller/views/viewSchema.js';
import { createDraft } from '../draft/createDraft.js';
import { EQUIPMENT_KINDS } from '../recognition/equipmentKinds.js';
import { buildView } from './buildView.js';

const AIR_HANDLER = ['AI; SA-T; F', 'AI; MA-T; F', 'AO; CLG-O; %', 'BI; SF-S'];
const POINT_TYPES = ['AI', 'AO', 'AV', 'BV', 'MV'];

function listMeaninglessLines(count, prefix = 'Q') {
    return Array.from(
        { length: count },
        (_, index) => `${POINT_TYPES[index % 5]}; ${prefix}${index}`,
    );
}

function buildFromLines(lines) {
    const points = createPoints(lines);
    const result = buildView(createDraft({ points }));
    return { ...result, points, settingsByRef: collectPointSettings(result.view) };
}

function listShownRefs(view) {
    const values = view.pages
        .flatMap((page) => page.elements)
        .filter(({ kind }) => kind === 'value');
    return new Set(values.map(({ pointRef }) => pointRef));
}

test('a schematic page comes first, then the other points by object type', () => {
    const { view } = buildFromLines([...AIR_HANDLER, ...listMeaninglessLines(5)]);
    expect(parseView(view).pages.map(({ title }) => title)).toEqual([
        'Air handler',
        'Inputs',
        'Outputs',
        'Values',
        'Modes',
    ]);
});

test("each element keeps its point's name", () => {
    const { view, points } = buildFromLines([...AIR_HANDLER, 'AV; Q1']);
    const elements = view.pages.flatMap((page) => page.elements).filter(({ pointRef }) => pointRef);
    expect(new Set(elements.map(({ pointRef, pointName }) => `${pointRef} ${pointName}`))).toEqual(
        new Set(points.map(({ ref, name }) => `${ref} ${name}`)),
    );
});

test('a deadband is marked as a temperature difference', () => {
    const { settingsByRef } = buildFromLines(['AV; Deadband; F', 'AV; Setpoint; F']);
    expect(settingsByRef.get('analog-value:1').isDifference).toBe(true);
    expect(settingsByRef.get('analog-value:2').isDifference).toBe(false);
});

test('tiles are in natural order', () => {
    const [page] = buildFromLines(['AV; Q10', 'AV; q9', 'AV; Q100']).view.pages;
    expect(page.elements.map(({ pointName }) => pointName)).toEqual(['q9', 'Q10', 'Q100']);
});

test.each(Object.keys(EQUIPMENT_KINDS))('a %s page shows a value for every role', (kind) => {
    const { roleIds } = EQUIPMENT_KINDS[kind];
    const points = createPoints(listMeaninglessLines(roleIds.length));
    const roles = Object.fromEntries(roleIds.map((roleId, index) => [roleId, points[index].ref]));
    const { view } = buildView({
        ...createDraft({ points }),
        units: [{ id: 'a', name: '', kind, roles }],
    });
    expect(parseView(view).pages).toHaveLength(1);
    expect(listShownRefs(view).size).toBe(roleIds.length);
});

test('an empty or overlong name still gives a valid view', () => {
    const { view } = buildFromLines(['AV; ', `AV; ${'q'.repeat(400)}`]);
    expect(listShownRefs(parseView(view)).size).toBe(2);
});

test('3,000 meaningless names fit the limits of a view file, with every point shown', () => {
    const { view } = buildFromLines(listMeaninglessLines(3000, `${'Qz'.repeat(40)}_`));
    expect(() => encodeViewFile(view)).not.toThrow();
    expect(listShownRefs(view).size).toBe(3000);
});

test('units beyond the page limit are counted, and keep their tiles', () => {
    const lines = Array.from({ length: 120 }, (_, index) =>
        AIR_HANDLER.map((line) => line.replace('; ', `; AHU-${index}.`)),
    ).flat();
    const { view, undrawnUnitCount } = buildFromLines(lines);
    expect(parseView(view).pages.length).toBeLessThanOrEqual(MAX_PAGE_COUNT);
    expect(undrawnUnitCount).toBe(45);
    expect(listShownRefs(view).size).toBe(lines.length);
});

describe('with more points than a view can hold', () => {
    const lines = [...listMeaninglessLines(2500, 'é'.repeat(200)), 'AV; 温度 Deadband; F'];
    const { view, points, settingsByRef, omittedPointCount } = buildFromLines(lines);

    test('the view is valid, and the points left out are counted', () => {
        expect(() => encodeViewFile(view)).not.toThrow();
        expect(omittedPointCount).toBeGreaterThan(0);
        expect(listShownRefs(view).size + omittedPointCount).toBe(lines.length);
    });

    test('a marked difference is never left out', () => {
        expect(settingsByRef.get(points.at(-1).ref).isDifference).toBe(true);
    });
});
