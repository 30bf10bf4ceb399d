const SUPPLY_FLOW = { symbol: 'flow', statusRole: 'supplyFanStatus' };
const RETURN_FLOW = { symbol: 'flow', statusRole: 'returnFanStatus', tone: 'return' };

export function drawMixingBox(schematic) {
    schematic.addHeader({
        reading: { role: 'mixedAirTemp', text: 'Mixed air' },
        pillRoles: ['operatingState'],
    });
    schematic.addReadings([
        { role: 'exhaustDamper', text: 'Exhaust damper', x: 16, w: 130 },
        { role: 'returnAirTemp', text: 'Return air', align: 'right', x: 204, w: 130 },
    ]);
    schematic.addEquipment({
        height: 176,
        symbols: [
            { symbol: 'duct', tone: 'return', x: 0, y: 6, w: 350, h: 46 },
            { symbol: 'duct', tone: 'outside', endTone: 'return', x: 0, y: 112, w: 136, h: 58 },
            { symbol: 'duct', tone: 'return', x: 135, y: 112, w: 215, h: 58 },
            { symbol: 'duct', tone: 'return', direction: 'down', x: 138, y: 50, w: 74, h: 64 },
            { ...RETURN_FLOW, direction: 'left', x: 290, y: 22, w: 32, h: 14 },
            { ...RETURN_FLOW, direction: 'left', x: 16, y: 22, w: 32, h: 14 },
            { ...RETURN_FLOW, direction: 'down', x: 168, y: 38, w: 14, h: 22 },
            { ...SUPPLY_FLOW, direction: 'right', tone: 'outside', x: 16, y: 134, w: 32, h: 14 },
            { ...SUPPLY_FLOW, direction: 'right', tone: 'return', x: 290, y: 134, w: 32, h: 14 },
            { symbol: 'damper', role: 'exhaustDamper', x: 68, y: 0, w: 26, h: 58 },
            { symbol: 'damper', role: 'returnAirDamper', x: 140, y: 69, w: 70, h: 26 },
            { symbol: 'damper', role: 'outsideAirDamper', x: 68, y: 106, w: 26, h: 70 },
        ],
        readings: [{ role: 'returnAirDamper', text: 'Return damper', x: 222, w: 112, centerY: 82 }],
    });
    schematic.addReadings([
        { role: 'outsideAirDamper', text: 'Outside damper', x: 16, w: 130 },
        { role: 'outsideAirTemp', text: 'Outside air', align: 'right', x: 204, w: 130 },
    ]);
}

function drawFanRow(schematic, { name, speedRole, statusRole, direction, tone }) {
    const flow = { symbol: 'flow', statusRole, direction, tone, y: 33, w: 32, h: 14 };
    schematic.addReadings([
        { role: speedRole, text: name, x: 16, w: 130 },
        { role: statusRole, style: 'pill', x: 230, w: 104 },
    ]);
    schematic.addEquipment({
        height: 80,
        symbols: [
            { symbol: 'duct', tone, x: 0, y: 11, w: 350, h: 58 },
            { ...flow, x: 52 },
            { ...flow, x: 266 },
            { symbol: 'fan', role: speedRole, statusRole, x: 135, y: 0, w: 80, h: 80 },
        ],
    });
}

export function drawFans(schematic) {
    schematic.addHeader({
        reading: { role: 'ductStatic', text: 'Duct static' },
        setpointRole: 'ductStaticSetpoint',
        pillRoles: ['occupancy'],
    });
    drawFanRow(schematic, {
        name: 'Supply fan',
        speedRole: 'supplyFanSpeed',
        statusRole: 'supplyFanStatus',
        direction: 'right',
        tone: 'supply',
    });
    drawFanRow(schematic, {
        name: 'Return fan',
        speedRole: 'returnFanSpeed',
        statusRole: 'returnFanStatus',
        direction: 'left',
        tone: 'return',
    });
}
