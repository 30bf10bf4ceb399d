import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { AHU_PANEL } from '../../../e2e/support/sampleControllers.js';

const OPTIONS = { controllers: [AHU_PANEL] };
const AHU_PANEL_LOG_COUNT = 11;

async function openTrends(app) {
    await app.connectTo(AHU_PANEL);
    await app.pressControl('Trends', 'tab');
}

async function openLog(app, title = 'Supply air temp') {
    await openTrends(app);
    await app.pressControl(new RegExp(`^${title}, `));
    await app.findControl('24 h', 'radio').waitFor();
    await app.advanceTime(2000);
}

async function openRange(app, label) {
    await openLog(app);
    await app.pressControl(label, 'radio');
    await app.advanceTime(4000);
}

async function dragOnChart(app, widthShare) {
    const { x, y, width, height } = await app.findControl(/^Chart of/, 'slider').boundingBox();
    await app.page.mouse.move(x + width / 4, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(x + width * widthShare, y + height / 2, { steps: 5 });
    await app.page.mouse.up();
}

const SCENES = {
    async list(app) {
        await openTrends(app);
        await app.advanceTime(3000);
    },
    async day(app) {
        await openLog(app);
        await dragOnChart(app, 0.5);
    },
    async gap(app) {
        await openLog(app);
        await dragOnChart(app, 0.675);
    },
    hour: (app) => openRange(app, '1 h'),
    week: (app) => openRange(app, '7 days'),
    binary: (app) => openLog(app, 'Supply fan status'),
    async multistate(app) {
        await openLog(app, 'Operating state');
        await dragOnChart(app, 0.6);
    },
    'empty-range': (app) => openLog(app, 'Zone CO2'),
    async 'loading-pages'(app) {
        await openLog(app);
        await app.setSwitches({ latencyMs: 400 });
        await app.pressControl('7 days', 'radio');
        await app.advanceTime(6000);
    },
    async 'loading-list'(app) {
        await app.connectTo(AHU_PANEL);
        await app.setSwitches({ latencyMs: 3000 });
        await app.pressControl('Trends', 'tab');
    },
    async error(app) {
        await app.runOnDevice(
            AHU_PANEL,
            (device, service) => device.removeService(service),
            ConfirmedService.READ_RANGE,
        );
        await openLog(app);
    },
    async reconnecting(app) {
        await openLog(app);
        await app.loseConnection();
    },
    async 'clock-drift'(app) {
        await app.runOnDevice(AHU_PANEL, (device) =>
            device.setOptions({ clockOffsetMs: -47 * 60_000 }),
        );
        await openLog(app, 'Outside air temp');
    },
    async 'long-names'(app) {
        await app.runOnDevice(
            AHU_PANEL,
            (device, propertyId) => {
                const name =
                    'North tower level 12 air handler supply air temperature after the cooling coil';
                device.setProperty('analog-input:1', propertyId, {
                    encode: (writer) => writer.writeCharacterString(name),
                });
            },
            PropertyId.OBJECT_NAME,
        );
        await openLog(app, 'North tower .*');
        await app.findControl(/^Chart of/, 'slider').click();
    },
    async 'no-logs'(app) {
        const refs = Array.from(
            { length: AHU_PANEL_LOG_COUNT },
            (_, index) => `trend-log:${index + 1}`,
        );
        await app.runOnDevice(
            AHU_PANEL,
            (device, logRefs) => logRefs.forEach(device.removeObject),
            refs,
        );
        await openTrends(app);
    },
    async live(app) {
        await app.runOnDevice(AHU_PANEL, (device) => device.removeObject('trend-log:1'));
        await app.connectTo(AHU_PANEL);
        await app.pressControl('More');
        await app.pressControl(/^Find a point/);
        await app.pressControl(/^Supply air temp/);
        await app.pressControl('View trend');
        await app.advanceTime(90_000);
    },
};

export const scenes = Object.entries(SCENES).map(([name, run]) => ({
    name,
    options: OPTIONS,
    run,
}));
