import { ahuPanelView } from '../../../dev/site/views/ahuPanelView.js';
import { chillerPlantView } from '../../../dev/site/views/chillerPlantView.js';
import { getFrameStyle, isFrameLegible } from './elementStyle.js';
import { layoutPage } from './layoutPage.js';

test.each([
    [170, 100, 'tile'],
    [300, 48, 'row'],
    [80, 40, 'compact'],
    [120, 24, 'inline'],
])('shows a value without a style in %i by %i points as a %s', (width, height, style) => {
    expect(getFrameStyle({ element: { kind: 'value' }, width, height })).toBe(style);
});

test('finds a value too small to read', () => {
    expect(isFrameLegible({ element: { kind: 'value' }, width: 40, height: 12 })).toBe(false);
});

test.each([320, 350, 599, 692, 1052])(
    'finds every built page legible at a width of %i',
    (width) => {
        const frames = [...ahuPanelView.pages, ...chillerPlantView.pages].flatMap(
            (page) => layoutPage(page, width).frames,
        );

        expect(frames.filter((frame) => !isFrameLegible(frame))).toEqual([]);
    },
);
