import { buildEquipmentPage } from '../../../services/controller/views/layouts/buildEquipmentPage.js';
import { buildTilePage } from '../../../services/controller/views/layouts/buildTilePage.js';
import { createPageBuilder } from '../../../services/controller/views/layouts/createPageBuilder.js';
import { createSchematic } from '../../../services/controller/views/layouts/createSchematic.js';
import { drawFans, drawMixingBox } from './ahuSchematics.js';
import { createBinding } from './createBinding.js';

const ZONE_NAMES = ['North office', 'South office', 'Conference room', 'Lobby'];
const FIRST_ZONE_INSTANCE = 11;

const POINTS = {
    supplyAirTemp: createBinding('analog-input:1', 'Supply air temp'),
    returnAirTemp: createBinding('analog-input:2', 'Return air temp'),
    mixedAirTemp: createBinding('analog-input:3', 'Mixed air temp'),
    outsideAirTemp: createBinding('analog-input:4', 'Outside air temp'),
    zoneTemp: createBinding('analog-input:5', 'Zone temp'),
    ductStatic: createBinding('analog-input:6', 'Duct static'),
    filterPressure: createBinding('analog-input:7', 'Filter pressure'),
    returnHumidity: createBinding('analog-input:8', 'Return humidity'),
    zoneCo2: createBinding('analog-input:9', 'Zone CO2'),
    supplyAirflow: createBinding('analog-input:15', 'Supply airflow'),
    // The controller has no such object, so this shows how a missing point looks.
    reliefAirflow: createBinding('analog-input:99', 'Relief airflow'),
    coolingValve: createBinding('analog-output:1', 'Cooling valve'),
    heatingValve: createBinding('analog-output:2', 'Heating valve'),
    outsideAirDamper: createBinding('analog-output:3', 'Outside air damper'),
    supplyFanSpeed: createBinding('analog-output:4', 'Supply fan speed'),
    returnFanSpeed: createBinding('analog-output:5', 'Return fan speed'),
    returnAirDamper: createBinding('analog-output:6', 'Return air damper'),
    exhaustDamper: createBinding('analog-output:7', 'Exhaust damper'),
    zoneSetpoint: createBinding('analog-value:1', 'Zone setpoint'),
    supplyAirSetpoint: createBinding('analog-value:2', 'Supply air setpoint'),
    ductStaticSetpoint: createBinding('analog-value:3', 'Static setpoint'),
    minimumOutsideAir: createBinding('analog-value:4', 'Min outside air', { min: 10, max: 60 }),
    economizerHighLimit: createBinding('analog-value:5', 'High limit'),
    zoneDeadband: createBinding('analog-value:6', 'Zone deadband', { isDifference: true }),
    supplyFanStatus: createBinding('binary-input:1', 'Supply fan status'),
    returnFanStatus: createBinding('binary-input:2', 'Return fan status'),
    supplyFanCommand: createBinding('binary-output:1', 'Supply command'),
    returnFanCommand: createBinding('binary-output:2', 'Return command'),
    occupancy: createBinding('binary-value:1', 'Occupancy'),
    economizerEnable: createBinding('binary-value:2', 'Economizer enable'),
    operatingState: createBinding('multi-state-input:1', 'Operating state'),
    unitMode: createBinding('multi-state-value:1', 'Unit mode'),
    fanMode: createBinding('multi-state-value:2', 'Fan mode'),
};

const AIR_HANDLER_ROLES = [
    ...['zoneSetpoint', 'zoneTemp', 'ductStatic', 'returnHumidity', 'unitMode', 'zoneCo2'],
    ...['supplyAirTemp', 'supplyAirSetpoint', 'operatingState', 'occupancy'],
    ...['returnAirTemp', 'mixedAirTemp', 'outsideAirTemp', 'filterPressure'],
    ...['outsideAirDamper', 'heatingValve', 'coolingValve', 'supplyFanSpeed'],
    ...['returnAirDamper', 'exhaustDamper', 'supplyFanStatus', 'supplyAirflow'],
];

function buildSchematicPage({ id, title, drawSchematic, section }) {
    const schematic = createSchematic(POINTS);
    drawSchematic(schematic);
    const { elements, height } = schematic.getResult();
    const builder = createPageBuilder({ id, title });
    builder.addBlock(elements, height);
    builder.addSection(section);
    return builder.getPage();
}

const airHandlerPage = buildEquipmentPage({
    id: 'air-handler',
    title: 'Air handler',
    type: 'airHandler',
    roles: Object.fromEntries(AIR_HANDLER_ROLES.map((role) => [role, POINTS[role]])),
    sections: [
        {
            links: [
                { text: 'All zones', targetPageId: 'zones' },
                { text: 'Fan details', targetPageId: 'fans' },
            ],
        },
    ],
});

const zonesPage = buildTilePage({
    id: 'zones',
    title: 'Zones',
    sections: [
        {
            heading: 'Rooms',
            bindings: ZONE_NAMES.flatMap((zoneName, index) => [
                createBinding(`analog-input:${FIRST_ZONE_INSTANCE + index}`, zoneName),
                createBinding(
                    `analog-value:${FIRST_ZONE_INSTANCE + index}`,
                    `${zoneName.split(' ')[0]} setpoint`,
                ),
            ]),
        },
        {
            heading: 'Whole floor',
            bindings: [POINTS.occupancy, POINTS.zoneDeadband],
            buttons: [
                { text: 'Set occupied', pointRef: POINTS.occupancy.pointRef, value: 1 },
                { text: 'Night setback', pointRef: POINTS.zoneSetpoint.pointRef, value: 80 },
            ],
        },
    ],
});

const economizerPage = buildSchematicPage({
    id: 'economizer',
    title: 'Economizer',
    drawSchematic: drawMixingBox,
    section: {
        bindings: [
            POINTS.economizerEnable,
            POINTS.economizerHighLimit,
            POINTS.minimumOutsideAir,
            POINTS.reliefAirflow,
        ],
        buttons: [
            { text: 'Purge building', pointRef: POINTS.outsideAirDamper.pointRef, value: 100 },
        ],
        links: [{ text: 'Fan details', targetPageId: 'fans' }],
    },
});

const fansPage = buildSchematicPage({
    id: 'fans',
    title: 'Fans',
    drawSchematic: drawFans,
    section: {
        bindings: [
            POINTS.supplyFanCommand,
            POINTS.returnFanCommand,
            POINTS.fanMode,
            POINTS.supplyAirflow,
        ],
        links: [{ text: 'Economizer details', targetPageId: 'economizer' }],
    },
});

export const ahuPanelView = {
    version: '1',
    pages: [airHandlerPage, zonesPage, economizerPage, fansPage],
};
