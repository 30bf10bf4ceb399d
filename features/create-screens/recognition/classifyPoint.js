const UNITS_BY_MEASURE = {
    unitless: ['no-units'],
    temperature: ['degrees-fahrenheit', 'degrees-celsius', 'degrees-kelvin'],
    percent: ['percent'],
    humidity: ['percent-relative-humidity'],
    pressure: [
        'inches-of-water',
        'pascals',
        'hectopascals',
        'kilopascals',
        'millibars',
        'centimeters-of-water',
        'millimeters-of-water',
    ],
    highPressure: ['pounds-force-per-square-inch', 'bars'],
    airflow: ['cubic-feet-per-minute', 'cubic-feet-per-second'],
    waterFlow: ['us-gallons-per-minute', 'imperial-gallons-per-minute', 'liters-per-minute'],
    flow: [
        'liters-per-second',
        'liters-per-hour',
        'cubic-meters-per-second',
        'cubic-meters-per-minute',
        'cubic-meters-per-hour',
    ],
    concentration: ['parts-per-million'],
    speed: ['hertz', 'revolutions-per-minute'],
    signal: ['volts', 'milliamperes'],
};

/** The quantity that a name may leave out because the units state it: "Discharge air" in °F. */
const TAG_BY_MEASURE = {
    temperature: 'temp',
    humidity: 'humidity',
    pressure: 'pressure',
    highPressure: 'pressure',
    airflow: 'flow',
    waterFlow: 'flow',
    flow: 'flow',
};

const measureByUnits = new Map(
    Object.entries(UNITS_BY_MEASURE).flatMap(([measure, unitNames]) =>
        unitNames.map((units) => [units, measure]),
    ),
);

function getMeasure({ type, units }) {
    if (type !== 'analog') {
        return type;
    }
    return measureByUnits.get(units ?? 'no-units') ?? 'other';
}

/**
 * Returns what a point's object type and units say about it:
 * { measure, direction: 'input' | 'output' | 'value', impliedTags }.
 */
export function classifyPoint(point) {
    const measure = getMeasure(point);
    const direction = point.ref.slice(point.ref.lastIndexOf('-') + 1, point.ref.indexOf(':'));
    const impliedTags = [`@${direction}`, `@${point.type}`, `@${measure}`];
    if (measure in TAG_BY_MEASURE) {
        impliedTags.push(TAG_BY_MEASURE[measure]);
    }
    return { measure, direction, impliedTags };
}
