const TYPES = { A: 'analog', B: 'binary', M: 'multistate' };
const OBJECT_TYPES = { A: 'analog', B: 'binary', M: 'multi-state' };
const DIRECTIONS = { I: 'input', O: 'output', V: 'value' };
const UNITS = {
    F: 'degrees-fahrenheit',
    '%': 'percent',
    cfm: 'cubic-feet-per-minute',
    inH2O: 'inches-of-water',
    h: 'hours',
};

/** Creates scanned points from lines of the form "AI; name; units; description". */
export function createPoints(lines) {
    return lines.map((line, index) => {
        const [[type, direction], name, units, description = ''] = line.split('; ');
        const ref = `${OBJECT_TYPES[type]}-${DIRECTIONS[direction]}:${index + 1}`;
        return { ref, name, type: TYPES[type], units: UNITS[units] ?? null, description };
    });
}
