import { ahuPanelView } from '../../../dev/site/views/ahuPanelView.js';
import { layoutPage } from './layoutPage.js';

const [airHandlerPage, zonesPage] = ahuPanelView.pages;
const TABLET_WIDTHS = [600, 692, 1052, 1238];

function listCardFrames({ frames }) {
    return frames.filter(
        ({ element }) =>
            ['tile', 'heading'].includes(element.style) ||
            element.symbol === 'panel' ||
            ['link', 'button'].includes(element.kind),
    );
}

function isOverlapping(a, b) {
    return (
        a.left < b.left + b.width &&
        b.left < a.left + a.width &&
        a.top < b.top + b.height &&
        b.top < a.top + a.height
    );
}

test('scales a page from its own width', () => {
    const element = { kind: 'label', x: 100, y: 200, w: 400, h: 100 };

    expect(layoutPage({ width: 700, elements: [element] }, 350)).toEqual({
        frames: [{ element, left: 50, top: 100, width: 200, height: 50 }],
        height: 150,
    });
});

test('keeps the arrangement of a page that was designed for a tablet', () => {
    const element = { kind: 'value', style: 'tile', x: 500, y: 300, w: 200, h: 100 };

    expect(layoutPage({ width: 1000, elements: [element] }, 1000).frames).toEqual([
        { element, left: 500, top: 300, width: 200, height: 100 },
    ]);
});

test('adds columns on a tablet instead of enlarging tiles', () => {
    const tiles = layoutPage(zonesPage, 692).frames.filter(
        ({ element }) => element.style === 'tile',
    );

    expect(tiles.filter(({ top }) => top === tiles[0].top).map(({ height }) => height)).toEqual([
        97, 97, 97, 97,
    ]);
});

test('puts tiles beside the schematic on a tablet', () => {
    const [panel, firstTile] = listCardFrames(layoutPage(airHandlerPage, 1052));

    expect(firstTile.top).toBe(panel.top);
    expect(firstTile.left).toBeGreaterThan(panel.width);
});

test.each(TABLET_WIDTHS)('keeps every element, in drawing order, at a width of %i', (width) => {
    const { frames } = layoutPage(airHandlerPage, width);

    expect(frames.map(({ element }) => element)).toEqual(airHandlerPage.elements);
});

test.each(TABLET_WIDTHS)('lets no cards overlap at a width of %i', (width) => {
    for (const page of ahuPanelView.pages) {
        const frames = listCardFrames(layoutPage(page, width));

        expect(frames.filter((a) => frames.some((b) => a !== b && isOverlapping(a, b)))).toEqual(
            [],
        );
    }
});
