import { getBindingFields } from './createPageBuilder.js';
import { ELEMENT_HEIGHTS, PAGE_WIDTH, POINT_NAME_HEIGHT } from './elementMetrics.js';

const HEADER_HEIGHT = 100;
const ROW_GAP = 4;
const BOTTOM_PADDING = 8;
const PANEL_PADDING = 16;
const PILL_WIDTH = 104;
const PILL_GAP = 4;

/**
 * Creates a builder that stacks the rows of a schematic on a panel. A part's `role` is one role id
 * or several in order of preference. A part whose role has no binding is left out, so that a
 * schematic never shows equipment that the controller has no point for.
 * @param {Object<string, object>} roles Binding by role id.
 */
export function createSchematic(roles) {
    const nameHeight = Object.values(roles).some(({ pointName }) => pointName)
        ? POINT_NAME_HEIGHT
        : 0;
    const readingRowHeight = ELEMENT_HEIGHTS.compact + (nameHeight && nameHeight + ROW_GAP);
    const elements = [];
    const shownRoles = new Set();
    let nextTop = 0;

    function findRole(role) {
        return [role].flat().find((roleId) => roles[roleId]);
    }

    function addReading({ role, text, style = 'compact', y = 0, ...fields }) {
        const roleId = findRole(role);
        if (roleId) {
            shownRoles.add(roleId);
            elements.push({
                kind: 'value',
                style,
                ...getBindingFields(roles[roleId]),
                text: text ?? roles[roleId].label,
                ...fields,
                y: nextTop + y,
                h: ELEMENT_HEIGHTS[style] + nameHeight,
            });
        }
    }

    function addSymbol({ role, statusRole, isAlwaysShown = !role, y, ...fields }) {
        const binding = roles[findRole(role)];
        if (binding || isAlwaysShown) {
            elements.push({
                kind: 'image',
                ...(binding && { pointRef: binding.pointRef, pointName: binding.pointName }),
                text: binding?.label,
                statusRef: roles[findRole(statusRole)]?.pointRef,
                ...fields,
                y: nextTop + y,
            });
        }
    }

    /** Adds the main reading, its setpoint and up to two status pills, unless none has a binding. */
    function addHeader({ reading, setpointRole, pillRoles }) {
        const right = PAGE_WIDTH - PANEL_PADDING;
        addReading({ ...reading, style: 'hero', x: PANEL_PADDING, y: 12, w: 170 });
        pillRoles.filter(findRole).forEach((role, index, boundRoles) => {
            const x = right + PILL_GAP - (boundRoles.length - index) * (PILL_WIDTH + PILL_GAP);
            addReading({ role, style: 'pill', x, y: 6, w: PILL_WIDTH });
        });
        addReading({
            role: setpointRole,
            text: 'Setpoint',
            style: 'inline',
            align: 'right',
            x: right - 148,
            y: 46 + nameHeight / 2,
            w: 148,
        });
        if (elements.length > 0) {
            nextTop += HEADER_HEIGHT + nameHeight;
            addSymbol({ symbol: 'divider', x: 0, y: 0, w: PAGE_WIDTH, h: 1 });
        }
    }

    /** Adds a row of compact readings: { role, text, x, w, align?, tone? }[]. */
    function addReadings(readings) {
        nextTop += ROW_GAP;
        readings.forEach(addReading);
        const hasReadings = readings.some(({ role }) => findRole(role));
        nextTop += hasReadings ? readingRowHeight : PANEL_PADDING;
    }

    /** Adds a row of symbols, with readings on top of them that are centered on `centerY`. */
    function addEquipment({ height, symbols, readings = [] }) {
        symbols.forEach(addSymbol);
        readings.forEach(({ centerY, ...reading }) =>
            addReading({ ...reading, y: centerY - (ELEMENT_HEIGHTS.compact + nameHeight) / 2 }),
        );
        nextTop += height;
    }

    function getResult() {
        const height = nextTop + BOTTOM_PADDING;
        const panel = { kind: 'image', symbol: 'panel', x: 0, y: 0, w: PAGE_WIDTH, h: height };
        return { elements: [panel, ...elements], height, shownRoles };
    }

    return { addHeader, addReadings, addEquipment, getResult };
}
