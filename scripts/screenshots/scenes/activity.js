import { AHU_PANEL } from '../../../e2e/support/sampleControllers.js';

const LATEST_ENTRY_TIME = Date.UTC(2027, 0, 11, 9, 37);
const ENTRY_INTERVAL_MS = 3.3 * 60 * 60 * 1000;
const SETPOINT_CHANGE = {
    type: 'analog',
    units: 'degrees-fahrenheit',
    priority: 8,
    oldValue: 73,
    oldText: null,
    newValue: 70,
    newText: null,
};
const WRITE = {
    kind: 'write',
    targetRef: 'analog-value:1',
    targetName: 'Zone setpoint',
    detail: null,
    note: null,
    status: 'applied',
    error: null,
    check: null,
    change: SETPOINT_CHANGE,
};

function createScene(name, entries) {
    const auditEntries = entries.map((entry, index) => ({
        ...WRITE,
        ...entry,
        id: String(index),
        recordedAt: LATEST_ENTRY_TIME - index * ENTRY_INTERVAL_MS,
    }));
    return {
        name,
        options: { controllers: [AHU_PANEL], auditEntries },
        async run(app) {
            await app.pressControl('More for AHU Panel');
            await app.pressControl('Activity');
        },
    };
}

export const scenes = [
    createScene('empty', []),
    createScene('list', [
        { kind: 'release', change: { ...SETPOINT_CHANGE, oldValue: 70, newValue: 73 } },
        {
            kind: 'acknowledge',
            targetName: 'Outside air damper',
            detail: 'Damper slow to open',
            note: 'Checked damper',
            change: null,
        },
        {},
        { kind: 'scheduleSave', targetName: 'Occupancy', detail: 'Monday, Friday', change: null },
    ]),
    createScene('problems-long-names', [
        { status: 'unknown', targetName: 'NORTH-TOWER.LEVEL-12.AHU-1.ZONE-COOLING-SETPOINT' },
        { status: 'unknown', check: { checkedAt: LATEST_ENTRY_TIME, isInEffect: true } },
        {
            status: 'refused',
            error: { code: 'deviceError', details: { reason: 'write-access-denied' } },
        },
        { status: 'preempted' },
    ]),
];
