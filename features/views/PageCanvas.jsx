import { memo, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ScrollArea from '../../components/ScrollArea';
import { useLivePoints } from '../../hooks/useLivePoints.js';
import FramedElement from './elements/FramedElement';
import { listElementRefs } from './layout/listElementRefs.js';

/** Elements this far outside the viewport are mounted and polled, so they scroll in with values. */
const WINDOW_MARGIN_PT = 450;
/** The window moves in steps, so that scrolling seldom renders the canvas. */
const WINDOW_STEP_PT = 300;
/** A denser page mounts the rest in a background render. */
const FIRST_RENDER_FRAME_COUNT = 80;
const SCROLL_THROTTLE_MS = 50;

const MemoizedElement = memo(FramedElement);

/** Draws the part of a page's `layout` that is on or near the screen, and keeps it live. */
export default function PageCanvas({ layout, viewportHeight, onOpenPage }) {
    const [windowOffset, setWindowOffset] = useState(0);
    const frames = useMemo(
        () =>
            layout.frames.filter(
                ({ top, height }) =>
                    top + height > windowOffset - WINDOW_MARGIN_PT &&
                    top < windowOffset + viewportHeight + WINDOW_MARGIN_PT,
            ),
        [layout, windowOffset, viewportHeight],
    );
    const mountedFrames = useDeferredValue(frames, frames.slice(0, FIRST_RENDER_FRAME_COUNT));
    useLivePoints(useMemo(() => listElementRefs(frames.map(({ element }) => element)), [frames]));

    function handleScroll({ nativeEvent }) {
        setWindowOffset(Math.round(nativeEvent.contentOffset.y / WINDOW_STEP_PT) * WINDOW_STEP_PT);
    }

    return (
        <ScrollArea
            testID="page-canvas"
            onScroll={handleScroll}
            scrollEventThrottle={SCROLL_THROTTLE_MS}
        >
            <View style={[styles.canvas, { height: layout.height }]}>
                {mountedFrames.map((frame) => (
                    <MemoizedElement key={frame.element.id} frame={frame} onOpenPage={onOpenPage} />
                ))}
            </View>
        </ScrollArea>
    );
}

const styles = StyleSheet.create({
    canvas: { width: '100%' },
});
