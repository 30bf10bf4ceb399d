import {
    CARD_GAP,
    ELEMENT_HEIGHTS,
    PAGE_WIDTH,
} from '../../../services/controller/views/layouts/elementMetrics.js';
import { splitPage } from './splitPage.js';

/** A page up to this many units wide was designed for a phone. */
const MAX_PHONE_PAGE_WIDTH = 480;
const MIN_GRID_WIDTH_PT = 600;
const MIN_COLUMN_WIDTH_PT = 160;
/** An even count keeps together the pairs of a two-column phone page. */
const GRID_COLUMN_COUNT = 4;
const MAX_DRAWING_WIDTH_PT = 620;
/** Rows beside a drawing stretch by at most this factor to end level with it. */
const MAX_ROW_STRETCH = 1.35;

function scaleElements(elements, { scale, top = 0, originY = 0 }) {
    return elements.map((element) => ({
        element,
        left: element.x * scale,
        top: top + (element.y - originY) * scale,
        width: element.w * scale,
        height: element.h * scale,
    }));
}

function getBottom(frames) {
    return Math.max(0, ...frames.map(({ top, height }) => top + height));
}

/** Packs cards into rows of `columnCount` columns. Cards of another height start a new row. */
function packRows(cards, { page, columnCount }) {
    const rows = [];
    for (const element of cards) {
        const span = Math.min(element.style === 'row' ? 2 : 1, columnCount);
        const height = Math.max(ELEMENT_HEIGHTS.row, (element.h * PAGE_WIDTH) / page.width);
        let row = rows[rows.length - 1];
        if (row?.height !== height || row.usedColumnCount + span > columnCount) {
            row = { cells: [], height, columnCount, usedColumnCount: 0 };
            rows.push(row);
        }
        row.cells.push({ element, span, column: row.usedColumnCount });
        row.usedColumnCount += span;
    }
    return rows;
}

function getRowsHeight(rows, stretch = 1) {
    return rows.reduce((sum, { height }) => sum + height * stretch + CARD_GAP, -CARD_GAP);
}

/** The cards of a short row widen to fill it, up to twice their normal width. */
function positionRows(rows, { left = 0, top, width, stretch = 1 }) {
    let nextTop = top;
    return rows.flatMap(({ cells, height, columnCount, usedColumnCount }) => {
        const rowTop = nextTop;
        const columnPitch = (width + CARD_GAP) / Math.max(usedColumnCount, columnCount / 2);
        nextTop += height * stretch + CARD_GAP;
        return cells.map(({ element, span, column }) => ({
            element,
            left: left + column * columnPitch,
            top: rowTop,
            width: span * columnPitch - CARD_GAP,
            height: height * stretch,
        }));
    });
}

/** Positions as many of `cards` as fit in `area`, in one column if that holds them all. */
function positionCardsInArea(cards, page, area) {
    const singleColumnRows = packRows(cards, { page, columnCount: 1 });
    const hasTwoColumns =
        area.width >= 2 * MIN_COLUMN_WIDTH_PT + CARD_GAP &&
        getRowsHeight(singleColumnRows) > area.height;
    const rows = [];
    for (const row of hasTwoColumns
        ? packRows(cards, { page, columnCount: 2 })
        : singleColumnRows) {
        if (getRowsHeight([...rows, row]) > area.height) {
            break;
        }
        rows.push(row);
    }
    const gapsHeight = getRowsHeight(rows, 0);
    const fullStretch = (area.height - gapsHeight) / (getRowsHeight(rows) - gapsHeight);
    return positionRows(rows, { ...area, stretch: Math.min(fullStretch, MAX_ROW_STRETCH) });
}

/** `sideArea` is the space to the right of the block above, if that is a drawing. */
function positionBlock(block, { page, top, width, drawingWidth, sideArea }) {
    if (block.type === 'drawing') {
        const scale = drawingWidth / page.width;
        return scaleElements(block.elements, { scale, top, originY: block.top });
    }
    if (block.type === 'heading') {
        return [
            { element: block.elements[0], left: 0, top, width, height: ELEMENT_HEIGHTS.heading },
        ];
    }
    const sideFrames = sideArea ? positionCardsInArea(block.elements, page, sideArea) : [];
    const rows = packRows(block.elements.slice(sideFrames.length), {
        page,
        columnCount: GRID_COLUMN_COUNT,
    });
    return [...sideFrames, ...positionRows(rows, { top, width })];
}

function layoutOnGrid(page, width) {
    const drawingWidth = Math.min(
        MAX_DRAWING_WIDTH_PT,
        ((width + CARD_GAP) * 3) / GRID_COLUMN_COUNT - CARD_GAP,
    );
    const sideLeft = drawingWidth + CARD_GAP;
    const frameByElement = new Map();
    let top = 0;
    let sideArea = null;
    for (const block of splitPage(page)) {
        const frames = positionBlock(block, { page, top, width, drawingWidth, sideArea });
        frames.forEach((frame) => frameByElement.set(frame.element, frame));
        const bottom = getBottom(frames);
        sideArea = block.type === 'drawing' && {
            left: sideLeft,
            top,
            width: width - sideLeft,
            height: bottom - top,
        };
        top = Math.max(top, bottom + CARD_GAP);
    }
    return page.elements.map((element) => frameByElement.get(element));
}

/**
 * Positions the elements of a page in `width` points. A page is scaled as a whole, except that a
 * phone page on a wide screen is rearranged on a grid, with cards beside its schematic.
 * @returns {{frames: {element, left, top, width, height}[], height: number}} In drawing order.
 */
export function layoutPage(page, width) {
    const frames =
        width >= MIN_GRID_WIDTH_PT && page.width <= MAX_PHONE_PAGE_WIDTH
            ? layoutOnGrid(page, width)
            : scaleElements(page.elements, { scale: width / page.width });
    return { frames, height: getBottom(frames) };
}
