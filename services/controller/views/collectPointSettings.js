import { intersectRanges } from '../../../utils/ranges.js';

/**
 * Merges what the elements of a view say about each point, so that a limit holds wherever the
 * point is opened. The narrowest range wins. Limits are in the controller's units.
 * @returns {Map<string, {min: ?number, max: ?number, isDifference: boolean, pointName: ?string}>}
 */
export function collectPointSettings(view) {
    const settingsByRef = new Map();
    for (const element of view.pages.flatMap((page) => page.elements)) {
        if (element.pointRef) {
            const settings = settingsByRef.get(element.pointRef) ?? {};
            settingsByRef.set(element.pointRef, {
                ...intersectRanges([settings, element]),
                isDifference: Boolean(settings.isDifference || element.isDifference),
                pointName: settings.pointName || element.pointName || null,
            });
        }
    }
    return settingsByRef;
}
