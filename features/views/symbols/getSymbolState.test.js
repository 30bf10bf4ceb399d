import { getSymbolState } from './getSymbolState.js';

const SPEED = {
    type: 'analog',
    value: 78,
    units: 'percent',
    states: null,
    statusFlags: [],
    isStale: false,
};
const STATUS = { ...SPEED, type: 'binary', value: 1, units: null, states: ['Off', 'On'] };
const MODE = { ...STATUS, type: 'multistate', states: ['Auto', 'Off', 'High'] };

test('shows a percentage as a level', () => {
    expect(getSymbolState({ point: SPEED, statusPoint: null })).toMatchObject({
        isActive: true,
        level: 0.78,
    });
});

test('shows no level for other units', () => {
    expect(
        getSymbolState({ point: { ...SPEED, units: 'hertz' }, statusPoint: null }).level,
    ).toBeNull();
});

test('shows a commanded fan as stopped while its status is off', () => {
    expect(getSymbolState({ point: SPEED, statusPoint: { ...STATUS, value: 0 } }).isActive).toBe(
        false,
    );
});

test('does not show a fan as running before its status has been read', () => {
    expect(getSymbolState({ point: SPEED, statusPoint: undefined }).isActive).toBeNull();
});

test.each([
    ['stale', { isStale: true }],
    ['faulty', { statusFlags: ['fault'] }],
    ['missing', { value: null }],
])('shows no state for a %s reading', (_, fields) => {
    expect(getSymbolState({ point: { ...SPEED, ...fields }, statusPoint: null })).toMatchObject({
        isActive: null,
        level: null,
    });
});

test.each([
    [1, null],
    [2, false],
    [3, true],
])('reads multi-state value %i by its text, as %s', (value, isActive) => {
    expect(getSymbolState({ point: { ...MODE, value }, statusPoint: null }).isActive).toBe(
        isActive,
    );
});

test.each([
    [['Clean', 'Dirty'], true],
    [['Dirty', 'Clean'], false],
])('reads an active filter switch with the states %j by its text', (states, isDirty) => {
    expect(getSymbolState({ point: { ...STATUS, states }, statusPoint: null }).isDirty).toBe(
        isDirty,
    );
});
