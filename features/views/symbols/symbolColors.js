import { colors, schematicColors } from '../../../constants/theme.js';

/** Text tone for each `tone` of a view element. */
export const TEXT_TONES = {
    outside: 'information',
    return: 'accent',
    supply: 'cooling',
    heating: 'heating',
    cooling: 'cooling',
};

const MEDIUM_FILLS = {
    outside: schematicColors.outsideAir,
    return: schematicColors.returnAir,
    supply: schematicColors.supplyAir,
    heating: schematicColors.heating,
    cooling: schematicColors.cooling,
};

/** Returns the opaque fill of a duct or pipe with an element's `tone`. */
export function getMediumFill(tone) {
    return MEDIUM_FILLS[tone] ?? colors.raisedSurface;
}
