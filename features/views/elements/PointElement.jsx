import Touchable from '../../../components/Touchable';
import { useOpenPoint } from '../../../hooks/useOpenPoint.js';
import EquipmentSymbol from '../symbols/EquipmentSymbol';
import CaptionedValue from './CaptionedValue';
import ListValue from './ListValue';
import PillValue from './PillValue';
import RowValue from './RowValue';
import TileValue from './TileValue';
import { usePointDisplay } from './usePointDisplay.js';

const CONTENT_COMPONENTS = {
    hero: CaptionedValue,
    compact: CaptionedValue,
    inline: CaptionedValue,
    pill: PillValue,
    tile: TileValue,
    row: RowValue,
    list: ListValue,
    image: EquipmentSymbol,
};
/** Captions such as "Heat" make sense only in their schematic, so Point Detail does not get them. */
const SHORT_CAPTION_STYLES = ['hero', 'compact', 'inline'];

/** A value or a symbol that shows a point. A tap opens Point Detail. */
export default function PointElement({ element, styleName, width, height, ...touchableProps }) {
    const display = usePointDisplay(element);
    const openPoint = useOpenPoint();
    const Content = CONTENT_COMPONENTS[styleName];
    const label = SHORT_CAPTION_STYLES.includes(element.style) ? null : element.text;
    return (
        <Touchable
            label={display.accessibilityLabel}
            onPress={() => openPoint(element.pointRef, { label })}
            {...touchableProps}
        >
            <Content
                element={element}
                display={display}
                styleName={styleName}
                width={width}
                height={height}
            />
        </Touchable>
    );
}
