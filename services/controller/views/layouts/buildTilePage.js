import { createPageBuilder } from './createPageBuilder.js';

/**
 * Builds a page of tiles, with one element for each heading, binding, button and link.
 * @param {{id: string, title: string, sections: object[]}} page See addSection in createPageBuilder.
 */
export function buildTilePage({ id, title, sections }) {
    const builder = createPageBuilder({ id, title });
    sections.forEach(builder.addSection);
    return builder.getPage();
}
