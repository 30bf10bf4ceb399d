import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import { colors } from '../../../constants/theme.js';
import { usePoint } from '../../../hooks/usePoint.js';
import { usePointSettings } from '../../../hooks/usePointSettings.js';
import CoilSymbol from './CoilSymbol';
import DamperSymbol from './DamperSymbol';
import DuctSymbol from './DuctSymbol';
import FilterSymbol from './FilterSymbol';
import FlowSymbol from './FlowSymbol';
import { getSymbolState } from './getSymbolState.js';
import PlantSymbol from './PlantSymbol';
import RotorSymbol from './RotorSymbol';
import ValveSymbol from './ValveSymbol';

function PanelSymbol() {
    return <Card style={styles.panel} />;
}

function DividerSymbol() {
    return <View style={styles.divider} />;
}

const SYMBOL_COMPONENTS = {
    panel: PanelSymbol,
    divider: DividerSymbol,
    duct: DuctSymbol,
    pipe: DuctSymbol,
    flow: FlowSymbol,
    damper: DamperSymbol,
    filter: FilterSymbol,
    'heating-coil': CoilSymbol,
    'cooling-coil': CoilSymbol,
    fan: RotorSymbol,
    pump: RotorSymbol,
    valve: ValveSymbol,
    boiler: PlantSymbol,
    chiller: PlantSymbol,
};

/** Returns null without a `ref`. A renamed point may be other equipment, so it counts as unread. */
function useSymbolPoint(ref) {
    const point = usePoint(ref);
    const { isRenamed } = usePointSettings(ref);
    if (!ref) {
        return null;
    }
    return isRenamed ? undefined : point;
}

/** Draws the built-in symbol of an image element in the state of its points. */
export default function EquipmentSymbol({ element, width, height }) {
    const point = useSymbolPoint(element.pointRef);
    const statusPoint = useSymbolPoint(element.statusRef);
    const SymbolComponent = SYMBOL_COMPONENTS[element.symbol];
    const state = getSymbolState({ point, statusPoint });
    return <SymbolComponent element={element} width={width} height={height} state={state} />;
}

const styles = StyleSheet.create({
    panel: { flex: 1, padding: 0 },
    divider: { height: 1, backgroundColor: colors.border },
});
