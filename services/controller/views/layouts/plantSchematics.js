const PUMP_ROLES = ['pumpSpeed', 'pumpStatus', 'pumpCommand'];
const PLANT_ROLES = ['plantLoad', 'plantStatus', 'plantEnable'];
/** Flow arrows dim while this point is off. */
const FLOW = { symbol: 'flow', statusRole: ['pumpStatus', 'pumpCommand'] };

function drawPlant(schematic, { symbol, plantName, tone }) {
    schematic.addHeader({
        reading: { role: 'supplyWaterTemp', text: 'Supply water' },
        setpointRole: 'supplyWaterSetpoint',
        pillRoles: ['plantStatus'],
    });
    schematic.addReadings([
        { role: 'mixingValve', text: 'Valve', align: 'center', x: 130, w: 80 },
        { role: PUMP_ROLES, text: 'Pump', align: 'center', x: 210, w: 90 },
    ]);
    schematic.addEquipment({
        height: 124,
        symbols: [
            { symbol: 'pipe', tone, x: 100, y: 20, w: 250, h: 22 },
            { symbol: 'pipe', tone: 'return', x: 100, y: 86, w: 250, h: 22 },
            { ...FLOW, direction: 'right', tone, x: 304, y: 25, w: 30, h: 12 },
            { ...FLOW, direction: 'left', tone: 'return', x: 304, y: 91, w: 30, h: 12 },
            { ...FLOW, direction: 'left', tone: 'return', x: 155, y: 91, w: 30, h: 12 },
            {
                symbol,
                role: PLANT_ROLES,
                statusRole: 'plantStatus',
                isAlwaysShown: true,
                x: 16,
                y: 0,
                w: 100,
                h: 124,
            },
            { symbol: 'valve', role: 'mixingValve', tone, x: 147, y: 8, w: 46, h: 46 },
            {
                symbol: 'pump',
                role: PUMP_ROLES,
                statusRole: 'pumpStatus',
                x: 225,
                y: 1,
                w: 60,
                h: 60,
            },
        ],
    });
    schematic.addReadings([
        { role: PLANT_ROLES, text: plantName, tone, align: 'center', x: 16, w: 100 },
        { role: 'returnWaterTemp', text: 'Return water', align: 'right', x: 204, w: 130 },
    ]);
}

/** Adds a boiler, its valve and its pump to `schematic` (see createSchematic.js). */
export function drawBoilerPlant(schematic) {
    drawPlant(schematic, { symbol: 'boiler', plantName: 'Boiler', tone: 'heating' });
}

/** Adds a chiller, its valve and its pump to `schematic`. */
export function drawChillerPlant(schematic) {
    drawPlant(schematic, { symbol: 'chiller', plantName: 'Chiller', tone: 'cooling' });
}
