import { EventState } from '../../../constants/bacnetEvents.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { setUpSessionTests, SITE_HOSTS, startConnectedApp } from '../../../dev/sessionHarness.js';
import { createErrorReply } from '../../../dev/simulator/refusals.js';
import { AUDIT_LOG_DOCUMENT } from '../../storage/documents.js';

setUpSessionTests();

const ZONE_REF = 'analog-input:5';
const DAMPER_REF = 'analog-output:3';

const getAlarms = (app) => app.stores.alarms.getState().alarms;
const findAlarm = (app, ref) => getAlarms(app).find((alarm) => alarm.sourceRef === ref);
const listUnacknowledged = (app) => getAlarms(app).filter(({ state }) => state !== 'activeAcked');

async function acknowledge(app, alarms, note = null, options = {}) {
    const failures = await app.alarmMonitor.acknowledgeAlarms(alarms, note, options);
    await app.advanceTime();
    return failures;
}

describe('polling', () => {
    test('shows a change within 15 s', async () => {
        const app = await startConnectedApp();
        app.getDevice().alarms.setEventState(DAMPER_REF, EventState.NORMAL);

        await app.advanceTime(15_000);

        expect(findAlarm(app, DAMPER_REF).state).toBe('returnedUnacked');
    });

    test('keeps the same list object while nothing changes', async () => {
        const app = await startConnectedApp();
        const alarms = getAlarms(app);

        await app.advanceTime(15_000);

        expect(alarms).toHaveLength(4);
        expect(getAlarms(app)).toBe(alarms);
    });

    test('keeps the last list beside the error of a failed read', async () => {
        const app = await startConnectedApp();
        app.getDevice().addService(ConfirmedService.GET_EVENT_INFORMATION, () => {
            throw createErrorReply('device', 'device-busy');
        });

        await app.advanceTime(15_000);

        expect(app.stores.alarms.getState().error.code).toBe(ErrorCode.DEVICE_ERROR);
        expect(getAlarms(app)).toHaveLength(4);
    });

    test('sends nothing in the background, and reads on return', async () => {
        const app = await startConnectedApp();
        app.appState.setState('background');
        const datagrams = app.recordDatagrams();
        app.getDevice().alarms.clearAlarm(DAMPER_REF);

        await app.advanceTime(30_000);
        expect(datagrams).toEqual([]);

        app.appState.setState('active');
        await app.advanceTime();
        expect(getAlarms(app)).toHaveLength(3);
    });

    test('ends with the session, and leaves no alarms or timer', async () => {
        const app = await startConnectedApp();

        app.session.disconnect();
        app.fakeController.stop();

        expect(getAlarms(app)).toBeNull();
        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('acknowledging', () => {
    test('records the note in the audit log', async () => {
        const app = await startConnectedApp();

        await acknowledge(app, [findAlarm(app, ZONE_REF)], 'Checked damper');

        expect(await app.readDocument(AUDIT_LOG_DOCUMENT)).toMatchObject([
            { kind: 'acknowledge', targetRef: ZONE_REF, note: 'Checked damper', status: 'applied' },
        ]);
    });

    test('keeps the note after a restart', async () => {
        const firstApp = await startConnectedApp();
        await acknowledge(firstApp, [findAlarm(firstApp, ZONE_REF)], 'Checked damper');

        const app = await firstApp.restartApp();
        await app.connect();

        expect(findAlarm(app, ZONE_REF).ackNote).toBe('Checked damper');
    });

    test('sends nothing in a view-only session', async () => {
        const app = await startConnectedApp(SITE_HOSTS.ahu, { fields: { isViewOnly: true } });

        const failures = await acknowledge(app, [findAlarm(app, ZONE_REF)]);

        expect(failures).toMatchObject([{ error: { code: ErrorCode.VIEW_ONLY } }]);
        expect(app.getDevice().alarms.acknowledgements).toEqual([]);
    });

    test('reports the alarms after a stop as not sent', async () => {
        const app = await startConnectedApp();
        const abortController = new AbortController();

        const failures = await acknowledge(app, listUnacknowledged(app), null, {
            signal: abortController.signal,
            onProgress: () => abortController.abort(),
        });

        expect(failures).toMatchObject([{ writeStatus: 'notSent' }, { writeStatus: 'notSent' }]);
        expect(listUnacknowledged(app)).toHaveLength(2);
    });
});
