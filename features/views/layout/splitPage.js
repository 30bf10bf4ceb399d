const CARD_KINDS = ['link', 'button'];
const CARD_STYLES = ['tile', 'row'];

function isCard({ kind, style }) {
    return CARD_KINDS.includes(kind) || CARD_STYLES.includes(style);
}

/** Groups elements into horizontal bands that no element crosses, from top to bottom. */
function listBands(elements) {
    const bands = [];
    for (const element of [...elements].sort(
        (first, second) => first.y - second.y || first.x - second.x,
    )) {
        const band = bands[bands.length - 1];
        if (band && element.y < band.bottom) {
            band.elements.push(element);
            band.bottom = Math.max(band.bottom, element.y + element.h);
        } else {
            bands.push({ elements: [element], top: element.y, bottom: element.y + element.h });
        }
    }
    return bands;
}

function getBandType({ elements }) {
    if (elements.every(isCard)) {
        return 'cards';
    }
    return elements.length === 1 && elements[0].style === 'heading' ? 'heading' : 'drawing';
}

/**
 * Splits a page into the blocks that a wide screen can rearrange: 'cards' (elements that mean the
 * same in any position), 'heading', and 'drawing' (elements that keep their relative positions).
 * @returns {{type: string, elements: object[], top: number, bottom: number}[]} In page units.
 */
export function splitPage(page) {
    const blocks = [];
    for (const band of listBands(page.elements)) {
        const type = getBandType(band);
        const block = blocks[blocks.length - 1];
        if (block?.type === type && type !== 'heading') {
            block.elements.push(...band.elements);
            block.bottom = band.bottom;
        } else {
            blocks.push({ ...band, type });
        }
    }
    return blocks;
}
