import { buildEquipmentPage } from '../../services/controller/views/layouts/buildEquipmentPage.js';
import { buildTilePage } from '../../services/controller/views/layouts/buildTilePage.js';
import {
    MAX_ELEMENTS_PER_PAGE,
    MAX_PAGE_COUNT,
} from '../../services/controller/views/viewSchema.js';

function createElement(id, kind, [x, y, w, h], fields) {
    return { id, kind, x, y, w, h, text: null, pointRef: null, targetPageId: null, ...fields };
}

/** A view without any optional field, for the points of AHU Panel. */
export const MINIMAL_VIEW = {
    version: '1',
    pages: [
        {
            id: 'main',
            title: 'Main',
            elements: [
                createElement('a', 'image', [0, 0, 400, 120], { text: 'Air handler 1' }),
                createElement('b', 'label', [0, 140, 200, 30], { text: 'Supply air' }),
                createElement('c', 'value', [200, 140, 200, 30], { pointRef: 'analog-input:1' }),
                createElement('d', 'value', [0, 190, 400, 60], { pointRef: 'analog-input:5' }),
                createElement('e', 'value', [0, 260, 195, 120], { pointRef: 'analog-value:1' }),
                createElement('f', 'button', [205, 260, 195, 55], {
                    text: 'Change',
                    pointRef: 'analog-value:1',
                }),
                createElement('g', 'link', [205, 325, 195, 55], { targetPageId: '../50%41' }),
            ],
        },
        { id: '../50%41', title: 'Spare', elements: [] },
    ],
};

/** The largest page, then the most pages. Tile N shows analog-value:(1000 + N). */
export const LARGE_VIEW = {
    pages: Array.from({ length: MAX_PAGE_COUNT }, (_, pageIndex) => {
        const bindings = Array.from(
            { length: pageIndex === 0 ? MAX_ELEMENTS_PER_PAGE : 1 },
            (_, index) => ({
                pointRef: `analog-value:${1000 + index}`,
                label: `Tile ${index}`,
            }),
        );
        return buildTilePage({
            id: `p${pageIndex}`,
            title: `Floor ${pageIndex + 1}`,
            sections: [{ bindings }],
        });
    }),
};

const NAMED_ROLES = {
    zoneTemp: ['analog-input:5', 'Zone temp', 'Zone temperature'],
    zoneSetpoint: ['analog-value:1', 'Zone setpoint', 'Occupied setpoint'],
    supplyAirTemp: ['analog-input:1', 'Supply air temp', 'Discharge temperature'],
    heatingValve: ['analog-output:2', 'Heating valve', 'Heating coil valve'],
    coolingValve: ['analog-output:1', 'CLG-O', 'Cooling coil valve'],
    damperPosition: ['analog-output:3', 'Outside air damper', 'Damper position'],
    airflow: ['analog-input:15', 'Supply airflow', 'Airflow'],
    supplyFanStatus: ['binary-input:1', 'Supply fan status', 'Fan status'],
    occupancy: ['binary-value:1', 'Occupancy', 'Occupancy mode'],
    supplyWaterTemp: ['analog-input:2', 'Return air temp', 'Supply water'],
    mixingValve: ['analog-output:6', 'Return air damper', 'Mixing valve'],
    pumpSpeed: ['analog-output:5', 'Return fan speed', 'Pump speed'],
    plantLoad: ['analog-output:4', 'Supply fan speed', 'Firing rate'],
};

/** Schematics with point names, as on created screens. The cooling valve has since been renamed. */
export const NAMED_VIEW = {
    pages: [
        ['fanCoil', 'Fan coil'],
        ['vavBox', 'VAV box'],
        ['boilerPlant', 'Boiler'],
    ].map(([type, title]) => {
        const roles = Object.entries(NAMED_ROLES).map(([role, [pointRef, pointName, label]]) => [
            role,
            { pointRef, pointName, label },
        ]);
        return buildEquipmentPage({ id: type, title, type, roles: Object.fromEntries(roles) });
    }),
};
