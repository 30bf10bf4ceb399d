/** Width of a built page. One unit is one point on a 390 pt phone. */
export const PAGE_WIDTH = 350;
export const CARD_GAP = 10;
/** Extra height of a value that also shows its point's own name. */
export const POINT_NAME_HEIGHT = 14;

/** Height at which each style or kind of element shows its text at normal size. */
export const ELEMENT_HEIGHTS = Object.freeze({
    hero: 80,
    tile: 97,
    row: 52,
    compact: 44,
    inline: 44,
    pill: 44,
    heading: 28,
    label: 22,
    link: 52,
    button: 52,
});
