import { ahuPanelView } from '../../../dev/site/views/ahuPanelView.js';
import { listElementRefs } from './listElementRefs.js';
import { listPageRows } from './listPageRows.js';

const FAN = { id: 'fan', kind: 'image', symbol: 'fan', pointRef: 'analog-output:1' };

test.each(ahuPanelView.pages)('lists each point of the page "$title" once', (page) => {
    const refs = listPageRows(page)
        .filter(({ kind }) => kind === 'value')
        .map(({ pointRef }) => pointRef);

    expect(refs.sort()).toEqual(listElementRefs(page.elements).sort());
});

test('lists the points that only a symbol shows', () => {
    const rows = listPageRows({ elements: [{ ...FAN, statusRef: 'binary-input:1' }] });

    expect(rows).toMatchObject([
        { kind: 'value', pointRef: 'analog-output:1' },
        { kind: 'value', pointRef: 'binary-input:1' },
    ]);
});

test('prefers the full label of a tile to the caption in a schematic', () => {
    const caption = { ...FAN, id: 'a', kind: 'value', style: 'compact', text: 'Fan' };
    const tile = { ...caption, id: 'b', style: 'tile', text: 'Supply fan speed' };

    expect(listPageRows({ elements: [FAN, caption, tile] })).toEqual([tile]);
});

test('turns an image that opens a page into a link', () => {
    const image = { id: 'plan', kind: 'image', text: 'Floor plan', targetPageId: 'zones' };

    expect(listPageRows({ elements: [image] })).toMatchObject([
        { kind: 'link', targetPageId: 'zones' },
    ]);
});

test('leaves out decoration', () => {
    expect(listPageRows({ elements: [{ id: 'duct', kind: 'image', symbol: 'duct' }] })).toEqual([]);
});
