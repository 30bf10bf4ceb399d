import { createDevice } from '../simulator/createDevice.js';
import { addStructuredView } from '../simulator/objects/addStructuredView.js';
import { installAirHandler } from './equipment/installAirHandler.js';
import { installBoilerPlant } from './equipment/installBoilerPlant.js';
import { installChillerPlant } from './equipment/installChillerPlant.js';
import { installRooftopUnit } from './equipment/installRooftopUnit.js';
import { installVavBox } from './equipment/installVavBox.js';
import { installSiteAlarms } from './installSiteAlarms.js';
import { installSiteSchedules } from './installSiteSchedules.js';
import { installSiteTrends } from './installSiteTrends.js';
import { setLoginRequired } from './setLoginRequired.js';
import { setViewFile } from './setViewFile.js';
import { ahuPanelView } from './views/ahuPanelView.js';
import { chillerPlantView } from './views/chillerPlantView.js';

const VAV_NETWORK_NUMBER = 2001;
const FIELD_CONTROLLER_OPTIONS = { maxApduLength: 480, segmentation: 'none', hasCov: false };

const VAV_BOXES = [
    { mac: 11, location: 'North office', zoneTemp: 72.3 },
    { mac: 12, location: 'South office', zoneTemp: 74.1 },
    { mac: 13, location: 'Conference room', zoneTemp: 71.6 },
    { mac: 14, location: 'Lobby', zoneTemp: 73.5 },
];

const CONTROLLERS = {
    ahuPanel: {
        host: '10.0.0.20',
        settings: {
            instance: 1020,
            name: 'AHU Panel',
            modelName: 'AH-400',
            location: 'Level 3 mechanical room',
            description: 'Air handler 1',
        },
        installEquipment: installAirHandler,
        view: ahuPanelView,
        viewFile: 'present',
    },
    chillerPlant: {
        host: '10.0.0.31',
        settings: {
            instance: 1031,
            name: 'Chiller Plant',
            modelName: 'CP-800',
            location: 'Basement plant room',
            description: 'Chiller 1 and primary pump',
        },
        installEquipment: installChillerPlant,
        view: chillerPlantView,
        viewFile: 'present',
    },
    boilerRoom: {
        host: '10.0.0.40',
        settings: {
            instance: 1040,
            name: 'Boiler Room',
            modelName: 'BP-200',
            location: 'Basement boiler room',
            description: 'Hot water system',
        },
        installEquipment: installBoilerPlant,
        viewFile: 'absent',
    },
    rooftopUnit: {
        host: '10.0.0.41',
        settings: {
            instance: 1041,
            name: 'Rooftop Unit 4',
            modelName: 'RT-120',
            location: 'East roof',
            description: 'Packaged unit for the east wing',
        },
        installEquipment: installRooftopUnit,
        viewFile: 'corrupt',
    },
};

function createController({ host, settings, installEquipment, view = ahuPanelView, viewFile }) {
    const device = createDevice(settings);
    installEquipment(device);
    setViewFile(device, view, viewFile);
    return { host, device, view };
}

function createVavStation({ mac, location, zoneTemp }) {
    const name = `VAV-${mac}`;
    const device = createDevice({
        instance: VAV_NETWORK_NUMBER * 100 + mac,
        name,
        modelName: 'VB-10',
        location,
        description: 'VAV box with reheat',
        options: FIELD_CONTROLLER_OPTIONS,
    });
    installVavBox(device, zoneTemp);
    const memberRefs = device.listPoints().map((point) => point.ref);
    addStructuredView(device, { ref: 'structured-view:1', name: `${location} VAV`, memberRefs });
    return { macAddress: [mac], device };
}

function createRouter() {
    return {
        host: '10.0.0.50',
        device: createDevice({
            instance: 1050,
            name: 'Level 2 Router',
            modelName: 'MR-1',
            location: 'Level 2 riser',
            description: 'BACnet/IP to MS/TP router and BBMD',
            options: { isBbmd: true },
        }),
        routedNetwork: {
            networkNumber: VAV_NETWORK_NUMBER,
            stations: VAV_BOXES.map(createVavStation),
        },
    };
}

/** Creates the sample building's IP nodes, each `{ host, device, view?, routedNetwork? }`. */
export function createSite() {
    const site = {
        ahuPanel: createController(CONTROLLERS.ahuPanel),
        chillerPlant: createController(CONTROLLERS.chillerPlant),
        boilerRoom: createController(CONTROLLERS.boilerRoom),
        rooftopUnit: createController(CONTROLLERS.rooftopUnit),
        router: createRouter(),
    };
    const devices = Object.fromEntries(
        Object.entries(site).map(([name, { device }]) => [name, device]),
    );
    installSiteSchedules(devices);
    installSiteTrends(devices);
    installSiteAlarms(devices);
    setLoginRequired(devices.chillerPlant, true);
    return site;
}
