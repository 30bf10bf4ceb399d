import { attachDevice } from './simulator/attachDevice.js';
import { createSimulatedClient } from './simulator/createSimulatedClient.js';
import { createNetwork } from './simulator/network/createNetwork.js';
import { createSite } from './site/createSite.js';
import { setLoginRequired } from './site/setLoginRequired.js';
import { setViewFile } from './site/setViewFile.js';

const VIEW_FILE_STATES = ['present', 'absent', 'corrupt'];

function listDevices({ device, routedNetwork }) {
    return [device, ...(routedNetwork?.stations.map((station) => station.device) ?? [])];
}

/**
 * Joins the production client to the simulated site over an in-memory network. dev/README.md
 * describes the site and the switches.
 */
export function createFakeController(initialSwitches = {}) {
    const network = createNetwork();
    const site = createSite();
    const nodes = Object.values(site);
    const detachFunctions = nodes.map((node) => attachDevice(network, node.device, node));

    function getNode(host) {
        const node = nodes.find((candidate) => candidate.host === host);
        if (node === undefined) {
            throw new Error(`The site has no controller at host ${host}`);
        }
        return node;
    }

    /** Without `host`, a switch for content changes AHU Panel and any other switch every device. */
    function setSwitches(patch, host) {
        const node = host === undefined ? site.ahuPanel : getNode(host);
        const devices = (host === undefined ? nodes : [node]).flatMap(listDevices);
        const setOptions = (options) => devices.forEach((device) => device.setOptions(options));
        const setters = {
            viewFile(state) {
                if (!VIEW_FILE_STATES.includes(state)) {
                    throw new Error(
                        `viewFile "${state}" is not one of ${VIEW_FILE_STATES.join(', ')}`,
                    );
                }
                setViewFile(node.device, node.view ?? site.ahuPanel.view, state);
            },
            isLoginRequired: (isRequired) => setLoginRequired(node.device, isRequired),
            latencyMs: (roundTripMs) => network.setConditions({ latencyMs: roundTripMs / 2 }),
            isOffline: (isOffline) => setOptions({ isOffline }),
            isRefusingWrites: (isRefusing) =>
                setOptions({ writeHandling: isRefusing ? 'deny' : 'apply' }),
        };
        for (const [name, value] of Object.entries(patch)) {
            if (!(name in setters)) {
                throw new Error(
                    `Switch "${name}" is not one of ${Object.keys(setters).join(', ')}`,
                );
            }
            setters[name](value);
        }
    }

    setSwitches(initialSwitches);

    return {
        network,
        setSwitches,
        createClient: () => createSimulatedClient(network),

        /** Returns the device at `host`, or the one with the MS/TP address `mac` behind it. */
        getDevice(host, mac) {
            const { device, routedNetwork } = getNode(host);
            return mac === undefined
                ? device
                : routedNetwork.stations.find(({ macAddress }) => macAddress[0] === mac).device;
        },

        stop() {
            detachFunctions.forEach((detachDevice) => detachDevice());
            network.stop();
        },
    };
}
