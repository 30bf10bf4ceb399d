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
const MAX_COLUMN_COUNT = 5;
const DRAWING_COLUMN_COUNT = 3;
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

function createGrid(page, width) {
    const columnCount = Math.min(
        MAX_COLUMN_COUNT,
        Math.floor((width + CARD_GAP) / (MIN_COLUMN_WIDTH_PT + CARD_GAP)),
    );
    const columnPitch = (width + CARD_GAP) / columnCount;
    return {
        columnCount,
        columnPitch,
        getSpanWidth: (span) => span * columnPitch - CARD_GAP,
        getCardHeight: ({ h }) => Math.max(ELEMENT_HEIGHTS.row, (h * PAGE_WIDTH) / page.width),
    };
}

/** Packs cards into rows of `columnCount` columns. Cards of another height start a new row. */
function packRows(grid, cards, columnCount) {
    const rows = [];
    for (const element of cards) {
        const span = Math.min(element.style === 'row' ? 2 : 1, columnCount);
        const height = grid.getCardHeight(element);
        let row = rows[rows.length - 1];
        if (row?.height !== height || row.usedColumnCount + span > columnCount) {
            row = { cells: [], height, usedColumnCount: 0 };
            rows.push(row);
        }
        row.cells.push({ element, span, column: row.usedColumnCount });
        row.usedColumnCount += span;
    }
    return rows;
}

function placeRows(grid, rows, { top, firstColumn = 0, stretch = 1 }) {
    let nextTop = top;
    return rows.flatMap(({ cells, height }) => {
        const rowTop = nextTop;
        nextTop += height * stretch + CARD_GAP;
        return cells.map(({ element, span, column }) => ({
            element,
            left: (firstColumn + column) * grid.columnPitch,
            top: rowTop,
            width: grid.getSpanWidth(span),
            height: height * stretch,
        }));
    });
}

/** Places the first of `cards` in the columns to the right of a drawing. */
function placeCardsBeside(grid, cards, { top, bottom }) {
    const columnCount = grid.columnCount - DRAWING_COLUMN_COUNT;
    const rows = [];
    let rowsHeight = 0;
    for (const row of columnCount > 0 ? packRows(grid, cards, columnCount) : []) {
        if (rowsHeight + row.height + rows.length * CARD_GAP > bottom - top) {
            break;
        }
        rows.push(row);
        rowsHeight += row.height;
    }
    const fullStretch = (bottom - top - (rows.length - 1) * CARD_GAP) / rowsHeight;
    const stretch = Math.min(fullStretch, MAX_ROW_STRETCH);
    return placeRows(grid, rows, { top, firstColumn: DRAWING_COLUMN_COUNT, stretch });
}

function placeBlock(grid, block, { page, top, previousDrawing }) {
    if (block.type === 'drawing') {
        const scale = grid.getSpanWidth(DRAWING_COLUMN_COUNT) / page.width;
        return scaleElements(block.elements, { scale, top, originY: block.top });
    }
    if (block.type === 'heading') {
        const width = grid.getSpanWidth(grid.columnCount);
        return [
            { element: block.elements[0], left: 0, top, width, height: ELEMENT_HEIGHTS.heading },
        ];
    }
    const sideFrames = previousDrawing
        ? placeCardsBeside(grid, block.elements, previousDrawing)
        : [];
    const rows = packRows(grid, block.elements.slice(sideFrames.length), grid.columnCount);
    return [...sideFrames, ...placeRows(grid, rows, { top })];
}

function layoutOnGrid(page, width) {
    const grid = createGrid(page, width);
    const frameByElement = new Map();
    let top = 0;
    let previousDrawing = null;
    for (const block of splitPage(page)) {
        const frames = placeBlock(grid, block, { page, top, previousDrawing });
        frames.forEach((frame) => frameByElement.set(frame.element, frame));
        const bottom = getBottom(frames);
        previousDrawing = block.type === 'drawing' ? { top, bottom } : null;
        top = Math.max(top, bottom + CARD_GAP);
    }
    return page.elements.map((element) => frameByElement.get(element));
}

/**
 * Positions the elements of a page in `width` points. A page is scaled as a whole, except that a
 * phone page on a wide screen is rearranged on a grid.
 * @returns {{frames: {element, left, top, width, height}[], height: number}} In drawing order.
 */
export function layoutPage(page, width) {
    const frames =
        width >= MIN_GRID_WIDTH_PT && page.width <= MAX_PHONE_PAGE_WIDTH
            ? layoutOnGrid(page, width)
            : scaleElements(page.elements, { scale: width / page.width });
    return { frames, height: getBottom(frames) };
}
