import { ROLES } from './roles.js';

const ZONE_SETPOINT_ROLE_IDS = ['zoneSetpoint', 'zoneCoolingSetpoint', 'zoneHeatingSetpoint'];
export const ZONE_ROLE_IDS = [
    'zoneTemp',
    ...ZONE_SETPOINT_ROLE_IDS,
    'zoneHumidity',
    'zoneCo2',
    'occupancy',
    'operatingState',
];
const SUPPLY_FAN_ROLE_IDS = ['supplyFanCommand', 'supplyFanStatus', 'supplyFanSpeed'];
const RETURN_FAN_ROLE_IDS = ['returnFanCommand', 'returnFanStatus', 'returnFanSpeed'];
const COIL_ROLE_IDS = ['coolingValve', 'heatingValve', 'compressorCommand'];
/** A chiller's circuit has a discharge temperature and a fan too, but none of these. */
const AIR_SIDE_ROLE_IDS = ['zoneTemp', 'returnAirTemp', ...COIL_ROLE_IDS];
const WATER_TEMP_ROLE_IDS = ['supplyWaterTemp', 'supplyWaterSetpoint', 'returnWaterTemp'];
const SOURCE_ROLE_IDS = ['plantEnable', 'plantStatus', 'plantLoad'];
const PUMP_ROLE_IDS = ['pumpCommand', 'pumpStatus', 'pumpSpeed'];
const PLANT_ROLE_IDS = [
    ...WATER_TEMP_ROLE_IDS,
    ...SOURCE_ROLE_IDS,
    'plant2Enable',
    'plant2Status',
    'plant2Load',
    ...PUMP_ROLE_IDS,
    'pump2Command',
    'pump2Status',
    'pump2Speed',
    'differentialPressure',
    'differentialPressureSetpoint',
    'waterFlow',
    'outsideAirTemp',
];
const PLANT_TAGS = 'water plant unit system building loop primary secondary';
const ROOM_UNIT_PATTERNS = {
    zoneTemp: ['control temp', 'temp'],
    zoneSetpoint: ['effective|control setpoint', 'temp setpoint'],
    zoneHumidity: ['humidity'],
    zoneCo2: ['co2'],
    operatingState: ['@multistate zone temp state'],
};

function definePlant(sourceLabel, loadName) {
    const sourceName = sourceLabel.toLowerCase();
    return {
        label: `${sourceLabel} plant`,
        isPlant: true,
        typicalRoleIds: [],
        requiredRoleIds: [[...WATER_TEMP_ROLE_IDS, ...SOURCE_ROLE_IDS]],
        // An air handler's coil has water temperatures and a pump too, but none of these.
        standaloneRoleIds: [
            ...SOURCE_ROLE_IDS,
            'supplyWaterSetpoint',
            'differentialPressure',
            'pump2Status',
        ],
        extraPatterns: {},
        roleLabels: {
            plantEnable: `${sourceLabel} enable`,
            plantStatus: `${sourceLabel} status`,
            plantLoad: `${sourceLabel} ${loadName}`,
            plant2Enable: `2nd ${sourceName} enable`,
            plant2Status: `2nd ${sourceName} status`,
            plant2Load: `2nd ${sourceName} ${loadName}`,
        },
    };
}

/**
 * The kinds of equipment.
 *
 * `roleIds` are in display order. `contextTags` may appear in the name of any of the kind's points,
 * and `foreignTags` in none.
 * `markerTags` and `typicalRoleIds` are evidence for the kind. Unless its name gives the kind, a unit
 * needs one role from each list in `requiredRoleIds`. `extraPatterns` accept short names that are
 * clear only in this kind: "Valve" on a VAV box is its reheat valve. `ownPatterns` replace a role's.
 */
export const EQUIPMENT_KINDS = {
    airHandler: {
        label: 'Air handler',
        roleIds: [
            'supplyAirTemp',
            'supplyAirSetpoint',
            'returnAirTemp',
            'mixedAirTemp',
            'outsideAirTemp',
            ...ZONE_ROLE_IDS,
            ...COIL_ROLE_IDS,
            ...SUPPLY_FAN_ROLE_IDS,
            ...RETURN_FAN_ROLE_IDS,
            'outsideAirDamper',
            'returnAirDamper',
            'exhaustDamper',
            'ductStatic',
            'ductStaticSetpoint',
            'supplyAirflow',
            'filterPressure',
            'filterStatus',
            'returnHumidity',
        ],
        contextTags: 'airHandler unit discharge',
        markerTags: ['airHandler', 'economizer'],
        typicalRoleIds: [
            'coolingValve',
            'mixedAirTemp',
            'outsideAirDamper',
            'returnAirDamper',
            'ductStaticSetpoint',
            ...RETURN_FAN_ROLE_IDS,
        ],
        requiredRoleIds: [
            ['supplyAirTemp', 'mixedAirTemp', 'returnAirTemp', 'zoneTemp'],
            // An exhaust or return box has none of these.
            [
                ...SUPPLY_FAN_ROLE_IDS,
                'coolingValve',
                'compressorCommand',
                'outsideAirDamper',
                'mixedAirTemp',
                'supplyAirSetpoint',
            ],
            [...AIR_SIDE_ROLE_IDS, 'outsideAirDamper', 'mixedAirTemp', 'ductStatic'],
        ],
        extraPatterns: {
            supplyAirflow: ['air flow'],
            compressorCommand: ['cooling @output command|output|@output'],
        },
    },
    vavBox: {
        label: 'VAV box',
        roleIds: [
            ...ZONE_ROLE_IDS,
            'airflow',
            'airflowSetpoint',
            'damperPosition',
            'heatingValve',
            'supplyAirTemp',
            ...SUPPLY_FAN_ROLE_IDS,
        ],
        contextTags: 'vavBox unit zone discharge',
        markerTags: ['vavBox'],
        typicalRoleIds: ['damperPosition', 'airflowSetpoint'],
        requiredRoleIds: [
            ['damperPosition', 'airflow', 'airflowSetpoint'],
            ['zoneTemp', 'airflow'],
            ['zoneTemp', 'damperPosition', 'airflowSetpoint'],
        ],
        // A supply temperature that is sent to a box, or selected by it, is the air handler's.
        ownPatterns: {
            supplyAirTemp: [
                'supply discharge temp',
                'leaving air temp',
                'supply temp !effective !network',
            ],
        },
        extraPatterns: {
            ...ROOM_UNIT_PATTERNS,
            heatingValve: ['valve'],
            airflow: ['flow control sensor'],
        },
    },
    fanCoil: {
        label: 'Fan coil or heat pump',
        roleIds: [
            ...ZONE_ROLE_IDS,
            'supplyAirTemp',
            'supplyAirSetpoint',
            'returnAirTemp',
            ...COIL_ROLE_IDS,
            'reversingValve',
            ...SUPPLY_FAN_ROLE_IDS,
            'filterStatus',
        ],
        contextTags: 'fanCoil unit zone discharge',
        markerTags: ['fanCoil'],
        typicalRoleIds: ['reversingValve', 'coolingValve'],
        requiredRoleIds: [
            ['zoneTemp', 'supplyAirTemp', 'returnAirTemp'],
            [...SUPPLY_FAN_ROLE_IDS, ...COIL_ROLE_IDS, ...ZONE_SETPOINT_ROLE_IDS],
            AIR_SIDE_ROLE_IDS,
        ],
        extraPatterns: ROOM_UNIT_PATTERNS,
    },
    boilerPlant: {
        ...definePlant('Boiler', 'firing rate'),
        roleIds: [...PLANT_ROLE_IDS, 'mixingValve'],
        contextTags: `${PLANT_TAGS} boiler hot heating`,
        foreignTags: ['chiller', 'chilled'],
        markerTags: ['boiler', 'hot', 'firing'],
    },
    chillerPlant: {
        ...definePlant('Chiller', 'load'),
        roleIds: [...PLANT_ROLE_IDS, 'condenserSupplyTemp', 'condenserReturnTemp'],
        contextTags: `${PLANT_TAGS} chiller chilled cooling`,
        foreignTags: ['boiler', 'hot', 'firing'],
        markerTags: ['chiller', 'chilled', 'condenser'],
    },
};

/** Returns the name of a role as the user sees it on equipment of `kind`. */
export function getRoleLabel(kind, roleId) {
    return EQUIPMENT_KINDS[kind].roleLabels?.[roleId] ?? ROLES[roleId].label;
}
