import { parseArgs } from 'node:util';

import { BACNET_PORT } from '../../constants/bacnetProtocol.js';
import { createSite } from '../site/createSite.js';
import { createGeneratedDevice } from './createGeneratedDevice.js';
import { serveDevice } from './serveDevice.js';

const ARGUMENT_OPTIONS = {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: String(BACNET_PORT) },
    device: { type: 'string', default: 'ahuPanel' },
    points: { type: 'string', default: '500' },
    options: { type: 'string', default: '{}' },
};

function parseInteger(name, text, max) {
    if (!/^\d+$/.test(text) || Number(text) > max) {
        throw new Error(`--${name} "${text}" is not an integer from 0 to ${max}`);
    }
    return Number(text);
}

function createNode(values) {
    if (values.device === 'generated') {
        const pointCount = parseInteger('points', values.points, 100_000);
        return { device: createGeneratedDevice({ pointCount }) };
    }
    const site = createSite();
    if (!(values.device in site)) {
        const names = [...Object.keys(site), 'generated'].join(', ');
        throw new Error(`--device "${values.device}" is not one of ${names}`);
    }
    return site[values.device];
}

try {
    const { values } = parseArgs({ options: ARGUMENT_OPTIONS });
    const { device, routedNetwork } = createNode(values);
    device.setOptions({ isRecordingRequests: false, ...JSON.parse(values.options) });
    const { port } = await serveDevice(device, {
        host: values.host,
        port: parseInteger('port', values.port, 65535),
        routedNetwork,
    });
    console.log(
        `${device.getObject(device.ref).name} (${device.ref}) is on ${values.host}:${port}`,
    );
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
