import { CARD_GAP, ELEMENT_HEIGHTS, PAGE_WIDTH, POINT_NAME_HEIGHT } from './elementMetrics.js';

const HALF_WIDTH = (PAGE_WIDTH - CARD_GAP) / 2;

/** Returns the element fields for a binding: { pointRef, pointName?, label?, isDifference?, min?, max? }. */
export function getBindingFields({ pointRef, pointName, label, isDifference, min, max }) {
    return {
        // Without `text`, View Host shows the point's name, which halves the size of large views.
        text: label === pointName ? undefined : label,
        pointRef,
        pointName,
        isDifference: isDifference || undefined,
        min,
        max,
    };
}

/** Creates a builder that stacks content down a page and numbers the elements. */
export function createPageBuilder({ id, title }) {
    const elements = [];
    let nextTop = 0;

    /** Adds elements whose `y` is relative to the top of the block. */
    function addBlock(blockElements, height) {
        for (const element of blockElements) {
            const definedFields = Object.entries(element).filter(
                ([, value]) => value !== undefined,
            );
            elements.push({
                id: `e${elements.length + 1}`,
                ...Object.fromEntries(definedFields),
                y: nextTop + element.y,
            });
        }
        nextTop += height + CARD_GAP;
    }

    /** Adds cards two to a row. An odd last card takes the whole row. */
    function addCards(cards, h) {
        for (let index = 0; index < cards.length; index += 2) {
            const rowCards = cards.slice(index, index + 2);
            const w = rowCards.length === 2 ? HALF_WIDTH : PAGE_WIDTH;
            addBlock(
                rowCards.map((card, column) => ({
                    ...card,
                    x: column * (w + CARD_GAP),
                    y: 0,
                    w,
                    h,
                })),
                h,
            );
        }
    }

    /**
     * Adds one element for the heading and for each binding, button and link.
     * @param {{heading?: string, bindings?: object[], style?: 'tile'|'row',
     *   buttons?: {text, pointRef, value}[], links?: {text, targetPageId}[]}} section
     */
    function addSection({ heading, bindings = [], style = 'tile', buttons = [], links = [] }) {
        if (heading) {
            const h = ELEMENT_HEIGHTS.heading;
            const label = { kind: 'label', style: 'heading', text: heading };
            addBlock([{ ...label, x: 0, y: 0, w: PAGE_WIDTH, h }], h);
        }
        const values = bindings.map((binding) => ({
            kind: 'value',
            style,
            ...getBindingFields(binding),
        }));
        const hasNames = values.some(({ text, pointName }) => text && pointName);
        const h = ELEMENT_HEIGHTS[style] + (hasNames ? POINT_NAME_HEIGHT : 0);
        if (style === 'row') {
            values.forEach((value) => addCards([value], h));
        } else {
            addCards(values, h);
        }
        addCards(
            buttons.map((button) => ({ kind: 'button', ...button })),
            ELEMENT_HEIGHTS.button,
        );
        addCards(
            links.map((link) => ({ kind: 'link', ...link })),
            ELEMENT_HEIGHTS.link,
        );
    }

    return { addBlock, addSection, getPage: () => ({ id, title, width: PAGE_WIDTH, elements }) };
}
