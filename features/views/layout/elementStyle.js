import {
    ELEMENT_HEIGHTS,
    POINT_NAME_HEIGHT,
} from '../../../services/controller/views/layouts/elementMetrics.js';

const MIN_TEXT_SCALE = 0.9;
const MAX_TEXT_SCALE = 1.3;
const MIN_TILE_SCALE = 0.85;
/** The smallest frame in which each style of value can be read, in points. */
const MIN_VALUE_SIZES = {
    hero: { width: 110, height: 62 },
    tile: { width: 100, height: ELEMENT_HEIGHTS.tile * MIN_TILE_SCALE },
    row: { width: 140, height: 40 },
    compact: { width: 36, height: 33 },
    inline: { width: 56, height: 18 },
    pill: { width: 64, height: 26 },
};
const MIN_TEXT_SIZE = { width: 24, height: 14 };
/** Styles for a value that names none, from the largest to the smallest. */
const DEFAULT_VALUE_STYLES = ['tile', 'row', 'compact', 'inline'];

function isAtLeast(frame, minSize) {
    return frame.width >= minSize.width && frame.height >= minSize.height;
}

/** Returns the style of a frame's element, or its kind if it has none. A value gets one that fits. */
export function getFrameStyle(frame) {
    const { kind, style } = frame.element;
    if (style || kind !== 'value') {
        return style ?? kind;
    }
    return DEFAULT_VALUE_STYLES.find((name) => isAtLeast(frame, MIN_VALUE_SIZES[name])) ?? 'inline';
}

/** Returns the factor by which the text of a frame grows or shrinks with it. */
export function getTextScale(frame) {
    const style = getFrameStyle(frame);
    if (!['hero', 'compact', 'inline', 'pill', 'tile'].includes(style) || !frame.element.style) {
        return 1;
    }
    const normalHeight = ELEMENT_HEIGHTS[style] + (frame.element.pointName ? POINT_NAME_HEIGHT : 0);
    const maxScale = style === 'tile' ? 1 : MAX_TEXT_SCALE;
    return Math.min(Math.max(frame.height / normalHeight, MIN_TEXT_SCALE), maxScale);
}

/** False when a frame is too small for the text that it holds. */
export function isFrameLegible(frame) {
    const { kind } = frame.element;
    return (
        kind === 'image' || isAtLeast(frame, MIN_VALUE_SIZES[getFrameStyle(frame)] ?? MIN_TEXT_SIZE)
    );
}
