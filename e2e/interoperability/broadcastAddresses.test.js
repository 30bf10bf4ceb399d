import { setUpSessionTests, startApp } from '../../dev/sessionHarness.js';
import { formatHex, parseHex } from '../../dev/hex.js';

const DISCOVERY_MS = 3000;
const GLOBAL_WHO_IS = '810b000c0120ffff00ff1008';
/** Recorded from BACpypes3: device 21 of vendor 999. */
const I_AM = '810a001501001000c40200001522040091002203e7';
const DEVICE_ADDRESS = { host: '10.0.0.121', port: 47808 };

setUpSessionTests();

/** Runs the app's discovery with a device that receives only what is sent to `listeningHost`. */
async function discoverDeviceListeningOn(listeningHost) {
    const app = await startApp();
    const { network } = app.fakeController;
    network.addFilter(({ bytes, source, destination }) => {
        if (destination.host === listeningHost && formatHex(bytes) === GLOBAL_WHO_IS) {
            const reply = { bytes: parseHex(I_AM), source: DEVICE_ADDRESS, destination: source };
            setTimeout(() => network.injectDatagram(reply));
        }
    });
    const discovery = app.session.discoverControllers();
    await app.advanceTime(DISCOVERY_MS);
    return (await discovery).find(({ host }) => host === DEVICE_ADDRESS.host);
}

test("finds a device that listens only on the subnet's broadcast address", async () => {
    expect(await discoverDeviceListeningOn('10.0.0.255')).toMatchObject({ deviceInstance: 21 });
});

test('finds a device that receives only the limited broadcast', async () => {
    expect(await discoverDeviceListeningOn('255.255.255.255')).toMatchObject({
        deviceInstance: 21,
    });
});
