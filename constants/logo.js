/** Plenum's mark: a P drawn as two nested ducts. */
export const LOGO_PATH = 'M7.5 28V13a9 9 0 1 1 9 9H13M13 28V13a3.5 3.5 0 1 1 3.5 3.5H13';
export const LOGO_VIEW_BOX = '0 0 32 32';
export const LOGO_STROKE_WIDTH = 2.5;
