import { collectPointSettings } from './collectPointSettings.js';
import { MAX_ELEMENTS_PER_PAGE, MAX_PAGE_COUNT, parseView } from './viewSchema.js';

const VALUE = { id: 'temp', kind: 'value', x: 10, y: 0, w: 100, h: 40, pointRef: 'analog-value:1' };

function createView(elements, pageFields = {}) {
    return { version: '1', pages: [{ id: 'main', title: 'Main', elements, ...pageFields }] };
}

function listProblems(json) {
    try {
        parseView(json);
        return [];
    } catch (error) {
        return error.details.problems;
    }
}

function createItems(count, createItem) {
    return Array.from({ length: count }, (_, index) => createItem(`id${index}`));
}

describe('parseView', () => {
    test('accepts every kind of element without any optional field', () => {
        const base = { x: 0, y: 0, w: 10, h: 10, text: null, pointRef: null, targetPageId: null };
        const elements = [
            { ...base, id: 'a', kind: 'label', text: 'Supply' },
            { ...base, id: 'b', kind: 'value', pointRef: 'analog-input:0' },
            { ...base, id: 'c', kind: 'button', pointRef: 'binary-output:4194302' },
            { ...base, id: 'd', kind: 'link', targetPageId: 'main' },
            { ...base, id: 'e', kind: 'image' },
        ];

        expect(parseView(createView(elements)).pages[0].elements).toEqual(elements);
    });

    test('derives a missing page width from the elements and their left margin', () => {
        expect(parseView(createView([VALUE])).pages[0].width).toBe(120);
    });

    test('drops a priority or URL that a file supplies', () => {
        const view = parseView(createView([{ ...VALUE, priority: 1, url: 'file:///' }]));

        expect(view.pages[0].elements).toEqual([{ ...VALUE, text: null, targetPageId: null }]);
    });

    test.each([
        ['an unknown kind', { kind: 'video' }, 'kind'],
        ['a coordinate as text', { x: '10' }, 'x'],
        ['a width of zero', { w: 0 }, 'w'],
        ['a value without a point', { pointRef: null }, 'pointRef'],
        ['an object that is not a point', { pointRef: 'device:1' }, 'pointRef'],
        ['the wildcard instance', { pointRef: 'analog-value:4194303' }, 'pointRef'],
        ['a link to an unknown page', { kind: 'link', targetPageId: 'other' }, 'targetPageId'],
        ['a button without an action', { kind: 'button', pointRef: null }, 'pointRef'],
        ['a style of another kind', { style: 'heading' }, 'style'],
        ['an empty range', { min: 80, max: 60 }, 'min'],
        ['an element beyond the page width', { w: 400 }, 'w'],
        ['an element beyond the maximum page height', { y: 90_000 }, 'h'],
    ])('names the page, element and field for %s', (_, fields, fieldName) => {
        expect(listProblems(createView([{ ...VALUE, ...fields }], { width: 350 }))).toEqual([
            expect.stringContaining(`page "main", element "temp", ${fieldName}: `),
        ]);
    });

    test('refuses a duplicate element id', () => {
        expect(listProblems(createView([VALUE, VALUE]))).toEqual([
            'page "main", element "temp", id: Duplicate id',
        ]);
    });

    test('refuses a duplicate page id', () => {
        const [page] = createView([]).pages;

        expect(listProblems({ pages: [page, page] })).toEqual(['page "main", id: Duplicate id']);
    });

    test('refuses two names for one point', () => {
        const elements = [
            { ...VALUE, pointName: 'ZN-SP' },
            { ...VALUE, id: 'b', pointName: 'SA-SP' },
        ];

        expect(listProblems(createView(elements))).toEqual([expect.stringContaining('also named')]);
    });

    test.each([
        [MAX_ELEMENTS_PER_PAGE, 0],
        [MAX_ELEMENTS_PER_PAGE + 1, 1],
    ])('a page of %i elements has %i problems', (elementCount, problemCount) => {
        const elements = createItems(elementCount, (id) => ({ ...VALUE, id }));

        expect(listProblems(createView(elements))).toHaveLength(problemCount);
    });

    test.each([
        [0, 1],
        [MAX_PAGE_COUNT, 0],
        [MAX_PAGE_COUNT + 1, 1],
    ])('a view of %i pages has %i problems', (pageCount, problemCount) => {
        const pages = createItems(pageCount, (id) => ({ id, title: id, elements: [] }));

        expect(listProblems({ pages })).toHaveLength(problemCount);
    });

    test('stops validating after the first 20 problems', () => {
        const readKind = jest.fn();
        const lastElement = Object.defineProperty({}, 'kind', { get: readKind, enumerable: true });

        const problems = listProblems(createView([...createItems(30, () => ({})), lastElement]));

        expect(problems).toHaveLength(20);
        expect(readKind).not.toHaveBeenCalled();
    });
});

describe('collectPointSettings', () => {
    test('takes the narrowest range of the elements that show a point', () => {
        const view = createView([
            { ...VALUE, min: 0, max: 80 },
            { ...VALUE, min: -5, max: 75 },
            VALUE,
        ]);

        expect(collectPointSettings(view).get(VALUE.pointRef)).toMatchObject({ min: 0, max: 75 });
    });

    test('keeps a name and a difference mark that only one element gives', () => {
        const view = createView([{ ...VALUE, pointName: 'ZN-DB', isDifference: true }, VALUE]);

        expect(collectPointSettings(view).get(VALUE.pointRef)).toEqual({
            min: null,
            max: null,
            isDifference: true,
            pointName: 'ZN-DB',
        });
    });
});
