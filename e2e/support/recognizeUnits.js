import { recognizeEquipment } from '../../features/create-screens/recognition/recognizeEquipment.js';
import { createPoints } from './createPoints.js';

export const AIR_HANDLER = ['AI; MA-T; F', 'AI; RA-T; F', 'AO; OAD-O; %'];
export const BOILER_PLANT = ['AI; HWS-T; F', 'AI; HWR-T; F', 'BI; BLR-S'];
export const listVavPoints = (prefix, suffix = '') => [
    `AI; ${prefix}ZN-T${suffix}; F`,
    `AI; ${prefix}SA-F${suffix}; cfm`,
    `AO; ${prefix}DPR-O${suffix}; %`,
];

/** Returns the recognised units, with point names in place of refs. */
export function recognizeUnits(lines, options) {
    const points = createPoints(lines);
    const getName = (ref) => points.find((point) => point.ref === ref).name;
    return recognizeEquipment({ points, ...options }).units.map(({ name, kind, roles }) => ({
        name,
        kind,
        roles: Object.fromEntries(Object.entries(roles).map(([id, ref]) => [id, getName(ref)])),
    }));
}
