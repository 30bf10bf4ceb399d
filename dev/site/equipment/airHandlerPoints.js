import * as Points from './pointDefinitions.js';
import { States, Units } from './unitsAndStates.js';

const ZONE_RANGE = [55, 85];

export const AIR_HANDLER_POINTS = {
    supplyTemp: Points.defineSensor(1, 'Supply air temp', 55.4, Units.FAHRENHEIT),
    returnTemp: Points.defineSensor(2, 'Return air temp', 73.8, Units.FAHRENHEIT),
    mixedTemp: Points.defineSensor(3, 'Mixed air temp', 76.9, Units.FAHRENHEIT),
    outsideTemp: Points.defineSensor(4, 'Outside air temp', 84.6, Units.FAHRENHEIT),
    zoneTemp: Points.defineSensor(5, 'Zone temp', 76.4, Units.FAHRENHEIT),
    ductStatic: Points.defineSensor(6, 'Duct static', 1.48, Units.INCHES_OF_WATER),
    filterPressure: Points.defineSensor(7, 'Filter pressure', 1.3, Units.INCHES_OF_WATER),
    returnHumidity: Points.defineSensor(8, 'Return humidity', 46, 'percent-relative-humidity'),
    zoneCo2: Points.defineSensor(9, 'Zone CO2', 640, 'parts-per-million'),
    supplyAirflow: Points.defineSensor(15, 'Supply airflow', 9360, Units.CFM),

    coolingValve: Points.defineActuator(1, 'Cooling valve', 64),
    heatingValve: Points.defineActuator(2, 'Heating valve', 0),
    outsideDamper: Points.defineActuator(3, 'Outside air damper', 30),
    supplyFanSpeed: Points.defineActuator(4, 'Supply fan speed', 78),
    returnFanSpeed: Points.defineActuator(5, 'Return fan speed', 70),
    returnDamper: Points.defineActuator(6, 'Return air damper', 70),
    exhaustDamper: Points.defineActuator(7, 'Exhaust damper', 30),

    zoneSetpoint: {
        ...Points.defineSetpoint(1, 'Zone setpoint', 75, Units.FAHRENHEIT, ZONE_RANGE),
        slots: { 12: 73, 16: 74 },
    },
    supplySetpoint: Points.defineSetpoint(2, 'Supply air setpoint', 55, Units.FAHRENHEIT, [50, 70]),
    staticSetpoint: Points.defineSetpoint(
        3,
        'Duct static setpoint',
        1.5,
        Units.INCHES_OF_WATER,
        [0.5, 2.5],
    ),
    minimumOutsideAir: Points.defineSetpoint(4, 'Minimum outside air', 30, Units.PERCENT, [0, 100]),
    economizerLimit: Points.defineSetpoint(
        5,
        'Economizer high limit',
        68,
        Units.FAHRENHEIT,
        [50, 90],
    ),
    zoneDeadband: Points.defineSetpoint(6, 'Zone deadband', 2, 'delta-degrees-fahrenheit', [1, 10]),

    supplyFanStatus: Points.defineState(
        'binary-input:1',
        'Supply fan status',
        1,
        States.STOPPED_RUNNING,
    ),
    returnFanStatus: Points.defineState(
        'binary-input:2',
        'Return fan status',
        1,
        States.STOPPED_RUNNING,
    ),
    filterStatus: Points.defineState('binary-input:3', 'Filter status', 1, ['Clean', 'Dirty']),
    supplyFanCommand: Points.defineCommand(1, 'Supply fan command', 1, States.STOP_START),
    returnFanCommand: Points.defineCommand(2, 'Return fan command', 1, States.STOP_START),
    occupancy: Points.defineState('binary-value:1', 'Occupancy', 1, States.OCCUPANCY),
    economizerEnable: Points.defineState(
        'binary-value:2',
        'Economizer enable',
        1,
        States.DISABLED_ENABLED,
    ),

    unitMode: Points.defineState('multi-state-value:1', 'Unit mode', 2, [
        'Off',
        'Auto',
        'Heat',
        'Cool',
        'Fan only',
    ]),
    fanMode: Points.defineState('multi-state-value:2', 'Fan mode', 1, ['Auto', 'On', 'Off']),
    operatingState: Points.defineState('multi-state-input:1', 'Operating state', 3, [
        'Off',
        'Heating',
        'Cooling',
        'Economizing',
        'Ventilating',
    ]),
};

export const AIR_HANDLER_ZONES = [
    { instance: 11, name: 'North office', temp: 72.3, setpoint: 72 },
    { instance: 12, name: 'South office', temp: 74.1, setpoint: 73 },
    { instance: 13, name: 'Conference room', temp: 71.6, setpoint: 71 },
    { instance: 14, name: 'Lobby', temp: 73.5, setpoint: 74 },
].map(({ instance, name, temp, setpoint }) => ({
    temp: Points.defineSensor(instance, `${name} temp`, temp, Units.FAHRENHEIT),
    setpoint: Points.defineSetpoint(
        instance,
        `${name} setpoint`,
        setpoint,
        Units.FAHRENHEIT,
        ZONE_RANGE,
    ),
}));
