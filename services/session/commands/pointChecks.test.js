import {
    createSingleValueView,
    setUpSessionTests,
    SITE_HOSTS,
    startConnectedApp,
} from '../../../dev/sessionHarness.js';

setUpSessionTests();

const SETPOINT = 'analog-value:1';

async function startWithSetpoint(options) {
    const app = await startConnectedApp(SITE_HOSTS.ahu, options);
    const point = await app.readPoint(SETPOINT);
    return {
        ...app,
        simulatedPoint: app.getDevice().getPoint(SETPOINT),
        write: (value, signal) => app.session.writePoint({ point, value, signal }),
    };
}

async function startWithCreatedScreens(element) {
    const app = await startWithSetpoint({ switches: { viewFile: 'absent' } });
    const view = createSingleValueView({ pointRef: SETPOINT, ...element });
    await app.session.saveCreatedScreens({ view, assignments: [] });
    return app;
}

async function expectNothingSent(app, command, code) {
    await expect(command).rejects.toMatchObject({ code });
    await app.advanceTime(10_000);
    expect(app.getDevice().writes).toEqual([]);
}

describe('a write is refused before sending', () => {
    test('in System Screens', async () => {
        const app = await startWithSetpoint({ switches: { viewFile: 'absent' } });
        await expectNothingSent(app, app.write(70), 'viewOnly');
    });

    test('for a view-only controller', async () => {
        const app = await startWithSetpoint({ fields: { isViewOnly: true } });
        await expectNothingSent(app, app.write(70), 'viewOnly');
    });

    test('while reconnecting, and is not sent afterwards', async () => {
        const app = await startWithSetpoint();
        app.fakeController.setSwitches({ isOffline: true });
        await app.advanceTime(13_000);
        app.fakeController.setSwitches({ isOffline: false });
        await expectNothingSent(app, app.write(70), 'notConnected');
    });

    test('at priority 6', async () => {
        const app = await startWithSetpoint();
        await app.stores.preferences.getState().updatePreferences({ writePriority: 6 });
        await expectNothingSent(app, app.write(70), 'invalidPriority');
    });

    test('for a point whose name is not the one in the created screens', async () => {
        const app = await startWithCreatedScreens({ pointName: 'Boiler setpoint' });
        await expectNothingSent(app, app.write(70), 'pointRenamed');
    });

    test('for a point that was renamed after the user opened it', async () => {
        const app = await startWithSetpoint();
        app.simulatedPoint.name = 'Steam pressure limit';
        await expectNothingSent(app, app.write(70), 'pointRenamed');
    });

    test('for a point whose states were reordered after the user opened it', async () => {
        const app = await startConnectedApp();
        const point = await app.readPoint('multi-state-value:1');
        const shownPoint = { ...point, states: [...point.states].reverse() };
        const write = app.session.writePoint({ point: shownPoint, value: 1 });
        await expectNothingSent(app, write, 'pointRenamed');
    });

    test('outside the view’s range', async () => {
        const app = await startWithCreatedScreens({ min: 68, max: 76 });
        await expectNothingSent(app, app.write(77), 'outOfRange');
    });

    test.each([NaN, null, '70'])('for the value %p', async (value) => {
        const app = await startWithSetpoint();
        await expectNothingSent(app, app.write(value), 'invalidValue');
    });

    test('when the slot changed after the user saw it', async () => {
        const app = await startWithSetpoint();
        app.simulatedPoint.writeSlot(8, 65);
        await expectNothingSent(app, app.write(70), 'slotChanged');
    });

    test('for an input', async () => {
        const app = await startWithSetpoint();
        const point = await app.readPoint('analog-input:1');
        await expectNothingSent(
            app,
            app.session.writePoint({ point, value: 1 }),
            'pointNotWritable',
        );
    });

    test('when it cannot be recorded', async () => {
        const app = await startWithSetpoint();
        app.fileSystem.failAfterSteps(4);
        await expectNothingSent(app, app.write(70), 'storageFailed');
    });

    test('when it is cancelled while being recorded', async () => {
        const app = await startWithSetpoint();
        const cancellation = new AbortController();
        jest.spyOn(app.fileSystem, 'moveFile').mockImplementation(async (path) => {
            if (path.includes('activity')) {
                cancellation.abort();
            }
        });
        await expectNothingSent(app, app.write(70, cancellation.signal), 'cancelled');
    });
});

test('created screens can write, at the edge of their range', async () => {
    const app = await startWithCreatedScreens({ pointName: 'Zone setpoint', min: 68, max: 76.1 });
    expect((await app.write(76.1)).writeStatus).toBe('applied');
});

test('a second command on a point is refused, not queued', async () => {
    const app = await startWithSetpoint();
    const firstWrite = app.write(70);
    await expect(app.write(71)).rejects.toMatchObject({ code: 'commandInProgress' });
    await firstWrite;
    expect(app.getDevice().writes).toHaveLength(1);
});

test('a safety level that another writer holds is not released', async () => {
    const app = await startWithSetpoint();
    app.simulatedPoint.writeSlot(2, 60);
    const point = await app.readPoint(SETPOINT);
    const release = app.session.releasePoint({ point, priority: 2 });
    await expectNothingSent(app, release, 'releaseNotAllowed');
});

test('System Screens refuse a schedule save', async () => {
    const app = await startWithSetpoint({ switches: { viewFile: 'absent' } });
    const command = { kind: 'scheduleSave', targetRef: 'schedule:1', send: jest.fn() };
    await expect(app.session.runCommand(command)).rejects.toMatchObject({ code: 'viewOnly' });
    expect(command.send).not.toHaveBeenCalled();
});
