const PILL_ROLES = ['operatingState', 'occupancy'];
const FILTER_ROLES = ['filterPressure', 'filterStatus'];
const FAN_ROLES = ['supplyFanSpeed', 'supplyFanStatus', 'supplyFanCommand'];
/** Flow arrows dim while this point is off. */
const FLOW = { symbol: 'flow', statusRole: ['supplyFanStatus', 'supplyFanCommand'] };
const ZONE_HEADER = {
    reading: { role: 'zoneTemp', text: 'Zone temp' },
    setpointRole: 'zoneSetpoint',
    pillRoles: PILL_ROLES,
};
const SUPPLY_ROW_HEIGHT = 70;

/** The filter, coils and fan that air handlers and fan coils share, in a row whose top is `y`. */
function listCoilSectionSymbols(y) {
    const h = SUPPLY_ROW_HEIGHT;
    return [
        { symbol: 'filter', role: FILTER_ROLES, statusRole: 'filterStatus', x: 114, y, w: 26, h },
        { symbol: 'heating-coil', role: 'heatingValve', x: 159, y, w: 31, h },
        { symbol: 'cooling-coil', role: 'coolingValve', x: 205, y, w: 31, h },
        { symbol: 'fan', role: FAN_ROLES, statusRole: 'supplyFanStatus', x: 243, y, w: h, h },
        { ...FLOW, direction: 'right', tone: 'supply', x: 314, y: y + 28, w: 32, h: 14 },
    ];
}

const COIL_SECTION_READINGS = [
    { role: FILTER_ROLES, text: 'Filter', align: 'center', x: 90, w: 62 },
    { role: 'heatingValve', text: 'Heat', tone: 'heating', align: 'center', x: 152, w: 46 },
    { role: 'coolingValve', text: 'Cool', tone: 'cooling', align: 'center', x: 198, w: 46 },
    { role: FAN_ROLES, text: 'Fan', align: 'center', x: 244, w: 68 },
];

/** Adds a mixing box, filter, coils and supply fan to `schematic` (see createSchematic.js). */
export function drawAirHandler(schematic) {
    schematic.addHeader({
        reading: { role: 'supplyAirTemp', text: 'Supply air' },
        setpointRole: 'supplyAirSetpoint',
        pillRoles: PILL_ROLES,
    });
    schematic.addReadings([
        { role: 'outsideAirDamper', text: 'Outside damper', x: 16, w: 130 },
        { role: 'returnAirTemp', text: 'Return air', align: 'right', x: 204, w: 130 },
    ]);
    schematic.addEquipment({
        height: 142,
        symbols: [
            { symbol: 'duct', tone: 'return', x: 0, y: 4, w: 350, h: 39 },
            { symbol: 'duct', tone: 'outside', endTone: 'return', x: 0, y: 78, w: 62, h: 58 },
            { symbol: 'duct', tone: 'return', x: 61, y: 78, w: 130, h: 58 },
            { symbol: 'duct', tone: 'return', endTone: 'supply', x: 190, y: 78, w: 160, h: 58 },
            { symbol: 'duct', tone: 'return', direction: 'down', x: 54, y: 41, w: 56, h: 39 },
            { ...FLOW, direction: 'left', tone: 'return', x: 301, y: 17, w: 32, h: 14 },
            { ...FLOW, direction: 'left', tone: 'return', x: 166, y: 17, w: 32, h: 14 },
            { ...FLOW, direction: 'left', tone: 'return', x: 8, y: 17, w: 11, h: 14 },
            { ...FLOW, direction: 'down', tone: 'return', x: 75, y: 26, w: 14, h: 11 },
            { ...FLOW, direction: 'right', tone: 'outside', x: 8, y: 100, w: 11, h: 14 },
            { symbol: 'damper', role: 'exhaustDamper', x: 26, y: 0, w: 22, h: 47 },
            { symbol: 'damper', role: 'returnAirDamper', x: 58, y: 50, w: 48, h: 21 },
            { symbol: 'damper', role: 'outsideAirDamper', x: 26, y: 72, w: 22, h: 70 },
            ...listCoilSectionSymbols(72),
        ],
        readings: [
            { role: 'mixedAirTemp', text: 'Mixed', align: 'center', x: 50, w: 63, centerY: 107 },
        ],
    });
    schematic.addReadings([
        { role: 'outsideAirTemp', text: 'Outside air', x: 16, w: 74 },
        ...COIL_SECTION_READINGS,
    ]);
}

/** Adds a filter, coils and fan in one duct to `schematic`. */
export function drawFanCoil(schematic) {
    schematic.addHeader(ZONE_HEADER);
    schematic.addReadings([
        { role: 'returnAirTemp', text: 'Return air', x: 16, w: 130 },
        { role: 'supplyAirTemp', text: 'Supply air', align: 'right', x: 204, w: 130 },
    ]);
    schematic.addEquipment({
        height: SUPPLY_ROW_HEIGHT,
        symbols: [
            { symbol: 'duct', tone: 'return', x: 0, y: 6, w: 191, h: 58 },
            { symbol: 'duct', tone: 'return', endTone: 'supply', x: 190, y: 6, w: 160, h: 58 },
            { ...FLOW, direction: 'right', tone: 'return', x: 40, y: 28, w: 32, h: 14 },
            ...listCoilSectionSymbols(0),
        ],
    });
    schematic.addReadings(COIL_SECTION_READINGS);
}

/** Adds a damper and a reheat coil to `schematic`. */
export function drawVavBox(schematic) {
    const h = SUPPLY_ROW_HEIGHT;
    schematic.addHeader(ZONE_HEADER);
    schematic.addReadings([
        { role: 'airflow', text: 'Airflow', x: 16, w: 130 },
        { role: 'supplyAirTemp', text: 'Discharge air', align: 'right', x: 204, w: 130 },
    ]);
    schematic.addEquipment({
        height: h,
        symbols: [
            { symbol: 'duct', tone: 'supply', x: 0, y: 6, w: 350, h: 58 },
            { ...FLOW, direction: 'right', tone: 'supply', x: 28, y: 28, w: 32, h: 14 },
            { ...FLOW, direction: 'right', tone: 'supply', x: 292, y: 28, w: 32, h: 14 },
            { symbol: 'damper', role: 'damperPosition', x: 112, y: 0, w: 26, h },
            { symbol: 'heating-coil', role: 'heatingValve', x: 209, y: 0, w: 32, h },
        ],
    });
    schematic.addReadings([
        { role: 'damperPosition', text: 'Damper', align: 'center', x: 75, w: 100 },
        { role: 'heatingValve', text: 'Reheat', tone: 'heating', align: 'center', x: 175, w: 100 },
    ]);
}
