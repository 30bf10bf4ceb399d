/**
 * What a point must say, and be, to take each role.
 *
 * `patterns` are in order of preference. Each lists the tags (see vocabulary.js) that a name must
 * have, with "|" between alternatives. `@input` and `@output` are met by the object type, and a
 * quantity such as `temp` is also met by the units. Any other tag in the name must be in `optional`,
 * or in the equipment kind's `contextTags`.
 * `measures` are the accepted classes of value (see classifyPoint.js).
 * `direction` is the object type that the role usually has; it ranks candidates.
 * `series` picks, by `ordinal`, one of several numbered fans, pumps, boilers or chillers; the
 * number follows a word with one of its `tags`.
 */
const TEMPERATURE = ['temperature', 'unitless'];
const PRESSURE = ['pressure', 'unitless'];
const WATER_PRESSURE = ['highPressure', ...PRESSURE];
const HUMIDITY = ['humidity', 'percent', 'unitless'];
const AIRFLOW = ['airflow', 'flow', 'unitless'];
const MODULATING = ['percent', 'signal', 'unitless'];
const DISCRETE = ['binary', 'multistate'];

const DRIVEN = 'command|output|position|control|@output';
const FILTER_SWITCH = 'status|dirty|switch|differential|@input';
const SOURCE = 'boiler|chiller';

function defineSensor(label, measures, patterns, optional = '') {
    return {
        label,
        measures,
        patterns,
        optional: `sensor current ${optional}`,
        direction: 'input',
    };
}

function defineSetpoint(label, measures, patterns, optional = '') {
    return {
        label,
        measures,
        patterns,
        optional: `control current ${optional}`,
        direction: 'value',
    };
}

function defineActuator(label, patterns, optional = '', measures = MODULATING) {
    const actuatorTags = 'command output position control feedback status';
    return {
        label,
        measures,
        patterns,
        optional: `${actuatorTags} ${optional}`,
        direction: 'output',
    };
}

/** The command, status and speed roles of a fan or pump that is named by one of `subjects`. */
function defineMotorRoles(id, label, subjects, { optional, component, ordinal }) {
    const selector = { series: { id: subjects[0], tags: [component], ordinal } };
    const listPatterns = (...endings) =>
        endings.flatMap((ending) => subjects.map((subject) => `${subject} ${ending}`));
    return {
        [`${id}Command`]: {
            label: `${label} command`,
            measures: DISCRETE,
            patterns: listPatterns('command|output', 'enable', '@output'),
            optional: `drive run enable control ${optional}`,
            direction: 'output',
            ...selector,
        },
        [`${id}Status`]: {
            label: `${label} status`,
            measures: DISCRETE,
            patterns: listPatterns('status|feedback', 'state', '@input'),
            optional: `drive run sensor switch ${optional}`,
            direction: 'input',
            ...selector,
        },
        [`${id}Speed`]: {
            ...defineActuator(
                `${label} speed`,
                listPatterns('speed|capacity', '@analog output|command|drive|@output'),
                `drive ${optional}`,
                [...MODULATING, 'speed', 'multistate'],
            ),
            ...selector,
        },
    };
}

/** The enable, status and load roles of a boiler or chiller. The first can be the whole plant. */
function defineSourceRoles(id, labelPrefix, ordinal) {
    const selector = { series: { id: 'source', tags: SOURCE.split('|'), ordinal } };
    const wholePlant = 'plant|system|unit';
    return {
        [`${id}Enable`]: {
            label: `${labelPrefix} enable`,
            measures: DISCRETE,
            patterns: [`${SOURCE} enable|command|@output`, `${wholePlant} enable|command`],
            optional: 'run output',
            direction: 'output',
            ...selector,
        },
        [`${id}Status`]: {
            label: `${labelPrefix} status`,
            measures: DISCRETE,
            patterns: [`${SOURCE} status|feedback`, `${SOURCE} state|run`, `${wholePlant} status`],
            optional: 'run state operating',
            direction: 'input',
            ...selector,
        },
        [`${id}Load`]: {
            ...defineActuator(
                `${labelPrefix} load`,
                ['firing', `${SOURCE} load|capacity`, 'boiler output'],
                'run',
            ),
            ...selector,
        },
    };
}

function defineZoneSetpoint(label, mode) {
    const patterns = [`${mode} setpoint`, `occupancy|day ${mode} setpoint`];
    return defineSetpoint(label, TEMPERATURE, patterns, 'zone air temp');
}

function defineValve(label, patterns) {
    return defineActuator(label, patterns, 'coil water', [...MODULATING, 'binary']);
}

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
        ['supply temp setpoint', 'supply cooling temp setpoint', 'leaving air temp setpoint'],
        'air',
    ),
    returnAirTemp: defineSensor('Return air', TEMPERATURE, ['return temp'], 'air duct'),
    mixedAirTemp: defineSensor('Mixed air', TEMPERATURE, ['mixed temp'], 'air'),
    outsideAirTemp: defineSensor('Outside air', TEMPERATURE, ['outside temp'], 'air'),
    returnHumidity: defineSensor('Return humidity', HUMIDITY, ['return humidity'], 'air'),
    ductStatic: defineSensor(
        'Duct static',
        PRESSURE,
        ['duct|supply static|pressure', 'static'],
        'air pressure',
    ),
    ductStaticSetpoint: defineSetpoint(
        'Static setpoint',
        PRESSURE,
        ['duct|supply static|pressure setpoint', 'static setpoint'],
        'air pressure',
    ),
    supplyAirflow: defineSensor('Supply airflow', AIRFLOW, ['supply flow'], 'air fan duct'),
    airflow: defineSensor('Airflow', AIRFLOW, ['flow'], 'air supply primary'),
    airflowSetpoint: defineSetpoint(
        'Airflow setpoint',
        AIRFLOW,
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
    damperPosition: defineActuator('Damper', ['damper'], 'air supply primary'),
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
        series: { id: 'compressor', tags: ['compressor', 'stage'], ordinal: 0 },
    },
    reversingValve: defineActuator('Reversing valve', ['reversing valve'], '', ['binary']),

    zoneTemp: defineSensor('Zone temp', TEMPERATURE, ['zone temp'], 'air'),
    zoneSetpoint: defineSetpoint(
        'Zone setpoint',
        TEMPERATURE,
        ['zone setpoint', 'occupancy|day temp setpoint'],
        'zone air temp',
    ),
    zoneCoolingSetpoint: defineZoneSetpoint('Cooling setpoint', 'cooling'),
    zoneHeatingSetpoint: defineZoneSetpoint('Heating setpoint', 'heating'),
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
        ],
        optional: 'zone status state mode current',
        direction: 'value',
    },
    operatingState: {
        label: 'Operating state',
        measures: DISCRETE,
        patterns: [
            'operating state|status',
            'heating cooling status|state|effective',
            '@multistate unit|airHandler|vavBox|fanCoil state|status',
            '@multistate mode status|effective|@input',
            '@binary heating cooling',
        ],
        optional: 'operating mode system current',
        direction: 'input',
    },

    supplyWaterTemp: defineSensor('Supply water', TEMPERATURE, [
        'supply|system temp',
        'leaving temp',
    ]),
    supplyWaterSetpoint: defineSetpoint('Supply setpoint', TEMPERATURE, [
        'supply|leaving temp setpoint',
        `hot|chilled|cooling|system|${SOURCE} temp setpoint`,
        'effective temp setpoint',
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
