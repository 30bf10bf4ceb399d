import { buildTilePage } from '../../../services/controller/views/layouts/buildTilePage.js';
import { classifyPoint } from '../recognition/classifyPoint.js';

const PREFERRED_TILES_PER_PAGE = 60;

export const GROUP_TITLES = {
    input: 'Inputs',
    output: 'Outputs',
    analogValue: 'Values',
    discreteValue: 'Modes',
};

function getGroupId(point) {
    const { direction } = classifyPoint(point);
    if (direction !== 'value') {
        return direction;
    }
    return point.type === 'analog' ? 'analogValue' : 'discreteValue';
}

/** Splits `items` into the fewest runs of at most `maxLength`, all of about the same length. */
function splitEvenly(items, maxLength) {
    const runCount = Math.ceil(items.length / maxLength);
    const getStart = (index) => Math.floor((index * items.length) / runCount);
    return Array.from({ length: runCount }, (_, index) =>
        items.slice(getStart(index), getStart(index + 1)),
    );
}

function listSections(tiles) {
    const sections = [];
    for (const { section, binding } of tiles) {
        if (sections.at(-1)?.index !== section.index) {
            sections.push({ ...section, bindings: [] });
        }
        sections.at(-1).bindings.push(binding);
    }
    return sections;
}

/**
 * Builds at most `maxPageCount` pages that hold `tiles` ({ index, point, binding, section }), grouped by
 * object type, then by `section` ({ index, heading? }), then in the order of `index`.
 */
export function buildGroupedPages(tiles, maxPageCount) {
    // The last page of each group may be short, so each group reserves one.
    const fullPageCount = maxPageCount - Object.keys(GROUP_TITLES).length;
    const tilesPerPage = Math.max(
        PREFERRED_TILES_PER_PAGE,
        Math.ceil(tiles.length / fullPageCount),
    );
    const tilesByGroupId = Object.fromEntries(Object.keys(GROUP_TITLES).map((id) => [id, []]));
    tiles.forEach((tile) => tilesByGroupId[getGroupId(tile.point)].push(tile));

    return Object.entries(GROUP_TITLES).flatMap(([groupId, title]) => {
        const groupTiles = tilesByGroupId[groupId].sort(
            (first, second) =>
                first.section.index - second.section.index || first.index - second.index,
        );
        return splitEvenly(groupTiles, tilesPerPage).map((pageTiles, index, pages) =>
            buildTilePage({
                id: `${groupId}-${index + 1}`,
                title: pages.length > 1 ? `${title} ${index + 1} of ${pages.length}` : title,
                sections: listSections(pageTiles),
            }),
        );
    });
}
