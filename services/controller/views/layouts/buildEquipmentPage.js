import { drawAirHandler, drawFanCoil, drawVavBox } from './airSchematics.js';
import { createPageBuilder } from './createPageBuilder.js';
import { createSchematic } from './createSchematic.js';
import { drawBoilerPlant, drawChillerPlant } from './plantSchematics.js';

const DRAW_BY_TYPE = {
    airHandler: drawAirHandler,
    vavBox: drawVavBox,
    fanCoil: drawFanCoil,
    boilerPlant: drawBoilerPlant,
    chillerPlant: drawChillerPlant,
};

/**
 * Builds the page of one unit: its schematic, a tile for each role that the schematic has no
 * reading for (in the order of `roles`), then `sections`. Any role may be missing.
 * @param {{id: string, title: string, type: keyof DRAW_BY_TYPE, sections?: object[],
 *   roles: Object<string, {pointRef, pointName?, label?, isDifference?, min?, max?}>}} unit
 */
export function buildEquipmentPage({ id, title, type, roles, sections = [] }) {
    const schematic = createSchematic(roles);
    DRAW_BY_TYPE[type](schematic);
    const { elements, height, shownRoles } = schematic.getResult();
    const otherRoles = Object.keys(roles).filter((role) => !shownRoles.has(role));
    // A schematic has room for only the end of a point's name, so rows repeat the names in full.
    const namedBindings = [...shownRoles]
        .map((role) => roles[role])
        .filter(({ pointName }) => pointName);

    const builder = createPageBuilder({ id, title });
    builder.addBlock(elements, height);
    builder.addSection({ bindings: otherRoles.map((role) => roles[role]) });
    if (namedBindings.length > 0) {
        builder.addSection({
            heading: 'Points in the drawing',
            style: 'row',
            bindings: namedBindings,
        });
    }
    sections.forEach(builder.addSection);
    return builder.getPage();
}
