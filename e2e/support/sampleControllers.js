/** Saved-controller fields for the devices of the simulated site. */
export const AHU_PANEL = { name: 'AHU Panel', host: '10.0.0.20' };
export const CHILLER_PLANT = { name: 'Chiller Plant', host: '10.0.0.31' };
export const BOILER_ROOM = { name: 'Boiler Room', host: '10.0.0.40' };
export const ROOFTOP_UNIT = { name: 'Rooftop Unit 4', host: '10.0.0.41' };
export const VAV_BOX = {
    name: 'VAV-12',
    host: '10.0.0.50',
    routedAddress: { networkNumber: 2001, macAddress: [12] },
};
