import { getUnitSymbol } from '../../../constants/engineeringUnits.js';

/** Returns the line under a point's name: its description, its units and its object identifier. */
export function getPointSubtitle({ ref, name, units, description }) {
    const unitSymbol = units ? getUnitSymbol(units) : '';
    return [description !== name && description, unitSymbol, ref].filter(Boolean).join(' · ');
}
