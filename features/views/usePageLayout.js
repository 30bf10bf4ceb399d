import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { isFrameLegible } from './layout/elementStyle.js';
import { layoutPage } from './layout/layoutPage.js';

const MAX_DRAWING_FONT_SCALE = 1.3;

/**
 * Lays out `page` for the width that `onLayout` measures, which is estimated until then.
 * `prefersList` is true when the phone's text is large or the page's text would not be legible.
 */
export function usePageLayout(page) {
    const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
    const isTablet = useIsTablet();
    const [measuredWidth, setMeasuredWidth] = useState(0);
    const width =
        measuredWidth || windowWidth - 2 * spacing.gutter - (isTablet ? sizes.sidebarWidth : 0);
    const layout = useMemo(() => layoutPage(page, width), [page, width]);
    return {
        layout,
        viewportHeight: windowHeight,
        prefersList: fontScale > MAX_DRAWING_FONT_SCALE || !layout.frames.every(isFrameLegible),
        onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
    };
}
