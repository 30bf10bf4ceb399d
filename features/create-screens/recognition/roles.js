import {
    defineActuator,
    defineMotorRoles,
    defineSensor,
    defineSetpoint,
    defineSourceRoles,
    defineValve,
    defineZoneSetpoint,
    DISCRETE,
    SOURCE,
    TEMPERATURE,
} from './defineRoles.js';

const PRESSURE = ['pressure', 'unitless'];
const WATER_PRESSURE = ['highPressure', ...PRESSURE];
const HUMIDITY = ['humidity', 'percent', 'unitless'];
const AIRFLOW = ['airflow', 'flow', 'unitless'];
const BOX_AIRFLOW = [...AIRFLOW, 'percent'];
const DRIVEN = 'command|output|position|control|@output';
const FILTER_SWITCH = 'status|dirty|switch|differential|@input';

/**
 * What a point must say, and be, to take each role.
 *
 * `patterns` are in order of preference. Each lists the tags (see vocabulary.js) that a name must
 * have, with "|" between alternatives. `@input` and `@output` are met by the object type, and a
 * quantity such as `temp` is also met by the units. Any other tag in the name must be in `optional`,
 * or in the equipment kind's `contextTags`; "!" before a tag forbids it.
 * `measures` are the accepted classes of value (see classifyPoint.js); the first is preferred.
 * `direction` is the object type that the role usually has; it ranks candidates.
 * `series` picks, by `ordinal`, one of several numbered fans, pumps, boilers or chillers; the
 * number follows a word with one of its `tags`.
 * `prerequisite` leaves the role empty unless the unit has one of its `roleIds`, or the name has one
 * of its `tags`.
 */
export const ROLES = {
    supplyAirTemp: defineSensor(
        'Supply air',
        TEMPERATURE,
        ['supply temp', 'leaving air temp'],
        'air duct',
    ),
    supplyAirSetpoint: defineSetpoint(
        'Supply setpoint',
        TEMPERATURE,
        [
            'supply temp setpoint',
            'supply cooling temp setpoint',
            'leaving air temp setpoint',
            'supply air setpoint',
        ],
        'air',
    ),
    returnAirTemp: defineSensor('Return air', TEMPERATURE, ['return temp'], 'air duct'),
    mixedAirTemp: defineSensor('Mixed air', TEMPERATURE, ['mixed temp'], 'air'),
    outsideAirTemp: defineSensor('Outside air', TEMPERATURE, ['outside temp'], 'air'),
    returnHumidity: defineSensor('Return humidity', HUMIDITY, ['return humidity'], 'air'),
    ductStatic: defineSensor(
        'Duct static',
        PRESSURE,
        ['duct|supply static|pressure', 'static pressure'],
        'air pressure',
    ),
    ductStaticSetpoint: defineSetpoint(
        'Static setpoint',
        PRESSURE,
        ['duct|supply static|pressure setpoint', 'static pressure setpoint'],
        'air pressure',
    ),
    supplyAirflow: defineSensor('Supply airflow', AIRFLOW, ['supply flow'], 'air fan duct'),
    airflow: defineSensor('Airflow', BOX_AIRFLOW, ['flow'], 'air supply primary'),
    airflowSetpoint: defineSetpoint(
        'Airflow setpoint',
        BOX_AIRFLOW,
        ['flow setpoint'],
        'air supply primary',
    ),
    filterPressure: defineSensor(
        'Filter pressure',
        PRESSURE,
        ['filter pressure|differential', 'finalFilter filter pressure|differential'],
        'air supply static preFilter',
    ),
    filterStatus: defineSensor(
        'Filter status',
        DISCRETE,
        [`filter ${FILTER_SWITCH}`, `finalFilter filter ${FILTER_SWITCH}`],
        'air supply pressure preFilter',
    ),

    coolingValve: defineValve('Cooling', [
        'cooling|chilled valve',
        `@analog cooling ${DRIVEN}`,
        '@analog cooling capacity',
    ]),
    heatingValve: defineValve('Heating', [
        'heating|hot valve',
        `@analog heating ${DRIVEN}`,
        'preheat hot|valve',
        `@analog preheat ${DRIVEN}`,
        'reheat hot|heating|valve',
        `@analog reheat ${DRIVEN}`,
        '@analog heating capacity',
    ]),
    outsideAirDamper: defineActuator(
        'Outside damper',
        ['outside damper', `economizer damper|capacity|${DRIVEN}`, 'mixed damper'],
        'air economizer',
    ),
    returnAirDamper: defineActuator('Return damper', ['return damper'], 'air'),
    exhaustDamper: defineActuator('Exhaust damper', ['exhaust damper'], 'air'),
    damperPosition: defineActuator('Damper', ['damper'], 'air supply primary current'),
    ...defineMotorRoles('supplyFan', 'Fan', ['supply fan', 'fan'], {
        optional: 'air',
        component: 'fan',
        ordinal: 0,
    }),
    ...defineMotorRoles('returnFan', 'Return fan', ['return fan'], {
        optional: 'air',
        component: 'fan',
        ordinal: 0,
    }),
    compressorCommand: {
        label: 'Compressor',
        measures: ['binary'],
        patterns: ['compressor command|output|enable|@output', 'cooling stage command|@output'],
        optional: 'stage cooling run',
        direction: 'output',
        series: { id: 'compressor', tags: ['compressor', 'stage', 'cooling'], ordinal: 0 },
    },
    reversingValve: defineActuator('Reversing valve', ['reversing valve'], '', ['binary']),

    zoneTemp: defineSensor('Zone temp', TEMPERATURE, ['zone temp'], 'air'),
    zoneSetpoint: defineZoneSetpoint('Zone setpoint', [
        'zone setpoint',
        'occupancy|day temp setpoint',
    ]),
    zoneCoolingSetpoint: defineZoneSetpoint('Cooling setpoint', [
        'cooling setpoint',
        'occupancy|day cooling setpoint|temp',
        'effective cooling temp',
    ]),
    zoneHeatingSetpoint: defineZoneSetpoint('Heating setpoint', [
        'heating setpoint',
        'occupancy|day heating setpoint|temp',
        'effective heating temp',
    ]),
    zoneHumidity: defineSensor('Zone humidity', HUMIDITY, ['zone humidity'], 'air'),
    zoneCo2: defineSensor('Zone CO₂', ['concentration', 'unitless'], ['zone co2'], 'air'),
    occupancy: {
        label: 'Occupancy',
        measures: [...DISCRETE, 'unitless'],
        patterns: [
            'effective occupancy',
            'occupancy status|state|mode',
            'occupancy',
            'occupancy command',
            'occupancy schedule',
            '@binary schedule',
        ],
        optional: 'zone status state mode current',
        direction: 'value',
    },
    operatingState: {
        label: 'Operating state',
        measures: DISCRETE,
        patterns: [
            'operating state|status',
            'heatCool status|state|effective',
            '@multistate unit|airHandler|vavBox|fanCoil state|status',
            '@multistate mode status|effective|@input',
            '@binary heatCool',
        ],
        optional: 'operating mode system current',
        direction: 'input',
    },

    supplyWaterTemp: defineSensor('Supply water', TEMPERATURE, [
        'supply|system temp',
        'leaving temp',
    ]),
    supplyWaterSetpoint: defineSetpoint('Supply setpoint', TEMPERATURE, [
        'supply|leaving|flow temp setpoint',
        `hot|chilled|cooling|system|${SOURCE} temp setpoint`,
        'effective|operating temp setpoint',
        'supply|leaving|hot|chilled water setpoint',
    ]),
    returnWaterTemp: defineSensor('Return water', TEMPERATURE, ['return temp', 'entering temp']),
    condenserSupplyTemp: defineSensor('Condenser supply', TEMPERATURE, [
        'condenser supply temp',
        'condenser entering temp',
    ]),
    condenserReturnTemp: defineSensor('Condenser return', TEMPERATURE, [
        'condenser return temp',
        'condenser leaving temp',
    ]),
    differentialPressure: defineSensor('Diff. pressure', WATER_PRESSURE, ['differential pressure']),
    differentialPressureSetpoint: defineSetpoint('Pressure setpoint', WATER_PRESSURE, [
        'differential pressure setpoint',
    ]),
    waterFlow: defineSensor('Water flow', ['waterFlow', 'flow', 'unitless'], ['flow'], 'supply'),
    mixingValve: defineActuator('Mixing valve', ['mixed|blending valve']),
    ...defineSourceRoles('plant', 'Plant', 0),
    ...defineSourceRoles('plant2', 'Second unit', 1),
    ...defineMotorRoles('pump', 'Pump', ['pump'], {
        optional: 'supply',
        component: 'pump',
        ordinal: 0,
    }),
    ...defineMotorRoles('pump2', '2nd pump', ['pump'], {
        optional: 'supply',
        component: 'pump',
        ordinal: 1,
    }),
};
