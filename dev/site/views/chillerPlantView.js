import { buildEquipmentPage } from '../../../services/controller/views/layouts/buildEquipmentPage.js';
import { createBinding } from './createBinding.js';

const plantPage = buildEquipmentPage({
    id: 'plant',
    title: 'Chilled water',
    type: 'chillerPlant',
    roles: {
        supplyWaterTemp: createBinding('analog-input:1', 'Chilled water supply temp'),
        returnWaterTemp: createBinding('analog-input:2', 'Chilled water return temp'),
        supplyWaterSetpoint: createBinding('analog-value:1', 'Chilled water setpoint'),
        plantLoad: createBinding('analog-input:5', 'Chiller load'),
        plantStatus: createBinding('binary-input:1', 'Chiller status'),
        pumpSpeed: createBinding('analog-output:1', 'Pump speed'),
        plantEnable: createBinding('binary-output:1', 'Chiller enable'),
        pumpCommand: createBinding('binary-output:2', 'Pump command'),
        differentialPressure: createBinding('analog-input:4', 'Loop pressure'),
        pumpStatus: createBinding('binary-input:2', 'Pump status'),
        outsideAirTemp: createBinding('analog-input:3', 'Outside air temp'),
    },
});

export const chillerPlantView = { version: '1', pages: [plantPage] };
