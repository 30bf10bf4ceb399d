import { indexPoints, searchItems } from './search.js';

const ENTRIES = indexPoints([
    { ref: 'analog-input:1', name: 'Temp of supply air' },
    { ref: 'analog-input:2', name: 'Supply temp' },
    { ref: 'analog-value:3', name: 'AHU1.SA-T' },
    { ref: 'binary-value:4', name: 'Été (mode)' },
]);

test.each([
    [' SUPPLY  temp ', ['analog-input:2', 'analog-input:1']],
    ['sa_t', ['analog-value:3']],
    ['analog-value:3', ['analog-value:3']],
    ['ete (', ['binary-value:4']],
    ['boiler', []],
])('the query %j finds %j', (query, expectedRefs) => {
    expect(searchItems(ENTRIES, query).map(({ ref }) => ref)).toEqual(expectedRefs);
});

test('an empty query lists every point in order', () => {
    expect(searchItems(ENTRIES, '')).toEqual(ENTRIES.map(({ item }) => item));
});
