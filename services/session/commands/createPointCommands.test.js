import { createMemoryFileSystem } from '../../../dev/adapters/createMemoryFileSystem.js';
import {
    setUpSessionTests,
    SITE_HOSTS,
    startApp,
    startConnectedApp,
} from '../../../dev/sessionHarness.js';
import { AUDIT_LOG_DOCUMENT, OWN_OVERRIDES_DOCUMENT } from '../../storage/documents.js';
import { MAX_AUDIT_ENTRY_COUNT } from './createAuditLog.js';

setUpSessionTests();

const SETPOINT = 'analog-value:1';

async function writeSetpoint(app, value, signal) {
    return app.session.writePoint({ point: await app.readPoint(SETPOINT), value, signal });
}

/** Writes 70 to a controller that goes silent on the write, and applies it or not. */
async function startUnansweredWrite(app, { writeHandling, signal }) {
    const device = app.getDevice();
    device.setOptions({ writeHandling });
    const removeFilter = app.fakeController.network.addFilter(
        ({ source }) => source.host !== SITE_HOSTS.ahu || device.writes.length === 0,
    );
    const write = writeSetpoint(app, 70, signal);
    await app.advanceTime();
    return { write, removeFilter };
}

const readOverrides = (app) => app.readDocument(OWN_OVERRIDES_DOCUMENT);
const readEntries = (app) => app.readDocument(AUDIT_LOG_DOCUMENT);

test('a write uses the configured priority and shows the confirmed value', async () => {
    const app = await startConnectedApp();
    await app.stores.preferences.getState().updatePreferences({ writePriority: 10 });
    await writeSetpoint(app, 70);
    expect(app.getPoint(SETPOINT)).toMatchObject({ value: 70, activePriority: 10 });
});

describe('a write without an answer', () => {
    test.each([
        ['Cancel', (app, cancellation) => cancellation.abort()],
        ['backgrounding', (app) => app.appState.setState('background')],
        ['disconnecting', (app) => app.session.disconnect()],
    ])('is unknown, and is not sent again after %s', async (_, interrupt) => {
        const app = await startConnectedApp();
        const cancellation = new AbortController();
        const { signal } = cancellation;
        const started = await startUnansweredWrite(app, { writeHandling: 'ignore', signal });
        interrupt(app, cancellation);
        started.removeFilter();
        app.appState.setState('active');
        await app.advanceTime(30_000);
        expect((await started.write).writeStatus).toBe('unknown');
        expect(app.getDevice().writes).toHaveLength(1);
    });

    test('is not sent again after a reconnection', async () => {
        const app = await startConnectedApp();
        const { removeFilter } = await startUnansweredWrite(app, { writeHandling: 'ignore' });
        await app.advanceTime(13_000);
        removeFilter();
        await app.advanceTime(30_000);
        expect(app.getSession().state).toBe('ready');
        expect(app.getDevice().writes).toHaveLength(1);
    });

    test.each([
        ['apply', true, 1],
        ['ignore', false, 0],
    ])(
        'is checked after a crash, with writeHandling %s',
        async (writeHandling, isInEffect, count) => {
            const app = await startConnectedApp();
            const { removeFilter } = await startUnansweredWrite(app, { writeHandling });
            const fileSystem = createMemoryFileSystem(new Map(app.fileSystem.files));
            app.dispose();
            removeFilter();

            const { fakeController } = app;
            const restarted = await startApp(SITE_HOSTS.ahu, { fakeController, fileSystem });
            expect(await readEntries(restarted)).toMatchObject([
                { status: 'unknown', check: null },
            ]);
            await restarted.connect();
            expect(await readEntries(restarted)).toMatchObject([{ check: { isInEffect } }]);
            expect(await readOverrides(restarted)).toHaveLength(count);
        },
    );
});

describe('the record of overrides', () => {
    test('keeps the latest write to a slot across a restart', async () => {
        const app = await startConnectedApp();
        await writeSetpoint(app, 70);
        await writeSetpoint(app, 71);
        expect(await readOverrides(await app.restartApp())).toMatchObject([
            { ref: SETPOINT, name: 'Zone setpoint', priority: 8, value: 71 },
        ]);
    });

    test('keeps the earlier value when a write is refused', async () => {
        const app = await startConnectedApp();
        await writeSetpoint(app, 70);
        app.fakeController.setSwitches({ isRefusingWrites: true });
        await writeSetpoint(app, 70);
        await writeSetpoint(app, 71);
        expect(await readOverrides(app)).toMatchObject([{ value: 70 }]);
    });

    test('includes a write that a higher priority preempts', async () => {
        const app = await startConnectedApp();
        app.getDevice().getPoint(SETPOINT).writeSlot(5, 60);
        expect((await writeSetpoint(app, 70)).writeStatus).toBe('preempted');
        expect(await readOverrides(app)).toMatchObject([{ priority: 8, value: 70 }]);
    });

    test('holds the value to which the controller rounded a write', async () => {
        const app = await startConnectedApp();
        app.getDevice().setOptions({ writeHandling: 'ignore' });
        app.getDevice().addWriteGuard(() => app.getDevice().getPoint(SETPOINT).writeSlot(8, 70));
        const write = writeSetpoint(app, 70.25);
        await app.advanceTime(3000);
        expect((await write).writeStatus).toBe('mismatch');
        expect(await readOverrides(app)).toMatchObject([{ value: 70 }]);
    });

    test('lets an override be released at its own level after the setting changed', async () => {
        const app = await startConnectedApp();
        await writeSetpoint(app, 70);
        await app.stores.preferences.getState().updatePreferences({ writePriority: 10 });
        await app.session.releasePoint({ point: await app.readPoint(SETPOINT), priority: 8 });
        expect(app.getDevice().getPoint(SETPOINT).priorityArray[7]).toBeNull();
        expect(await readOverrides(app)).toEqual([]);
    });

    test('forgets an override that someone replaced, at the next connection', async () => {
        const app = await startConnectedApp();
        await writeSetpoint(app, 70);
        app.getDevice().getPoint(SETPOINT).writeSlot(8, 65);
        await app.connect();
        expect(await readOverrides(app)).toEqual([]);
    });
});

describe('the audit log', () => {
    test('records the old value, the new value, the priority and the status', async () => {
        const app = await startConnectedApp();
        const oldValue = app.getDevice().getPoint(SETPOINT).getValue();
        await writeSetpoint(app, 70);
        expect(await readEntries(app)).toMatchObject([
            { kind: 'write', status: 'applied', change: { oldValue, newValue: 70, priority: 8 } },
        ]);
    });

    test('records the reason for a refusal', async () => {
        const app = await startConnectedApp(SITE_HOSTS.ahu, {
            switches: { isRefusingWrites: true },
        });
        await writeSetpoint(app, 70);
        expect(await readEntries(app)).toMatchObject([
            { status: 'refused', error: { details: { reason: 'write-access-denied' } } },
        ]);
    });

    test('records an acknowledgement with its note, in System Screens too', async () => {
        const app = await startConnectedApp(SITE_HOSTS.boiler);
        const entry = { kind: 'acknowledge', targetRef: 'analog-input:1', note: 'Checked damper' };
        await app.session.runCommand({ ...entry, send: async () => ({ writeStatus: 'applied' }) });
        expect(await readEntries(app)).toMatchObject([{ ...entry, status: 'applied' }]);
    });

    test('drops the oldest entry at its size limit', async () => {
        const app = await startConnectedApp();
        await writeSetpoint(app, 70);
        await app.storage.updateDocument(AUDIT_LOG_DOCUMENT, app.getController().id, ([entry]) =>
            Array(MAX_AUDIT_ENTRY_COUNT).fill(entry),
        );
        await writeSetpoint(app, 71);
        const entries = await readEntries(app);
        expect(entries).toHaveLength(MAX_AUDIT_ENTRY_COUNT);
        expect(entries[0].change.newValue).toBe(71);
    });
});
