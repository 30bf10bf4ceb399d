/** Returns the binding that the page builders take. `settings` holds min, max and isDifference. */
export function createBinding(pointRef, label, settings = {}) {
    return { pointRef, label, ...settings };
}
