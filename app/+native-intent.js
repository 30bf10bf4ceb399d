/**
 * Drops a link that another app opens while Plenum runs: it would leave a session without asking,
 * or fill a value into Point Detail. A link that starts Plenum finds no session.
 */
export function redirectSystemPath({ path, initial }) {
    return initial ? path : null;
}
