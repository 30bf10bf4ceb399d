import { sizes } from '../../../constants/theme.js';
import { getFrameStyle, getTextScale } from '../layout/elementStyle.js';
import ActionElement from './ActionElement';
import ImageElement from './ImageElement';
import LabelElement from './LabelElement';
import { TextScaleContext } from './PageText';
import PointElement from './PointElement';

/** Extends a small frame to the minimum touch target. */
function getHitSlop({ width, height }) {
    const horizontal = Math.max(0, (sizes.touchTarget - width) / 2);
    const vertical = Math.max(0, (sizes.touchTarget - height) / 2);
    return { left: horizontal, right: horizontal, top: vertical, bottom: vertical };
}

function renderElement(frame, onOpenPage) {
    const { element, left, top, width, height } = frame;
    const props = {
        element,
        style: { position: 'absolute', left, top, width, height },
        hitSlop: getHitSlop(frame),
    };
    const isPointSymbol = element.symbol && element.pointRef && !element.targetPageId;
    if (element.kind === 'value' || (element.kind === 'image' && isPointSymbol)) {
        return (
            <PointElement
                {...props}
                styleName={getFrameStyle(frame)}
                width={width}
                height={height}
            />
        );
    }
    if (element.kind === 'image') {
        return <ImageElement {...props} width={width} height={height} onOpenPage={onOpenPage} />;
    }
    if (element.kind === 'label') {
        return <LabelElement {...props} height={height} />;
    }
    return <ActionElement {...props} height={height} onOpenPage={onOpenPage} />;
}

/** An element of any kind at its position on the page. */
export default function FramedElement({ frame, onOpenPage }) {
    return (
        <TextScaleContext value={getTextScale(frame)}>
            {renderElement(frame, onOpenPage)}
        </TextScaleContext>
    );
}
