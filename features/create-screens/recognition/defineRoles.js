export const TEMPERATURE = ['temperature', 'unitless'];
const MODULATING = ['percent', 'signal', 'unitless'];
export const DISCRETE = ['binary', 'multistate'];

export const SOURCE = 'boiler|chiller';

export function defineSensor(label, measures, patterns, optional = '') {
    return {
        label,
        measures,
        patterns,
        optional: `sensor current ${optional}`,
        direction: 'input',
    };
}

export function defineSetpoint(label, measures, patterns, optional = '') {
    return {
        label,
        measures,
        patterns,
        optional: `control current ${optional}`,
        direction: 'value',
    };
}

export function defineActuator(label, patterns, optional = '', measures = MODULATING) {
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
export function defineMotorRoles(id, label, subjects, { optional, component, ordinal }) {
    const selector = { series: { id: subjects[0], tags: [component], ordinal } };
    const listPatterns = (...endings) =>
        endings.flatMap((ending) => subjects.map((subject) => `${subject} ${ending}`));
    return {
        [`${id}Command`]: {
            label: `${label} command`,
            measures: DISCRETE,
            patterns: listPatterns('command', '@binary output', 'enable', '@output'),
            optional: `drive run enable control ${optional}`,
            direction: 'output',
            ...selector,
        },
        [`${id}Status`]: {
            label: `${label} status`,
            measures: [...DISCRETE, 'unitless'],
            patterns: listPatterns(
                'status',
                '@binary|@multistate feedback',
                '@binary|@input state',
                '@binary @input',
            ),
            optional: `drive run sensor switch ${optional}`,
            direction: 'input',
            ...selector,
        },
        [`${id}Speed`]: {
            ...defineActuator(
                `${label} speed`,
                listPatterns(
                    'speed|capacity',
                    '@analog output|command|drive|@output',
                    '@percent !effective',
                ),
                `drive sensor ${optional}`,
                [...MODULATING, 'speed', 'multistate'],
            ),
            ...selector,
        },
    };
}

/** The enable, status and load roles of a boiler or chiller. The first can be the whole plant. */
export function defineSourceRoles(id, labelPrefix, ordinal) {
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

/** Without a zone sensor, a plain "Cooling setpoint" may be for supply air or water. */
export function defineZoneSetpoint(label, patterns) {
    return {
        ...defineSetpoint(label, TEMPERATURE, patterns, 'zone air temp'),
        prerequisite: { roleIds: ['zoneTemp'], tags: ['zone', 'occupancy', 'day', 'effective'] },
    };
}

export function defineValve(label, patterns) {
    return defineActuator(label, patterns, 'coil water air current', [...MODULATING, 'binary']);
}
