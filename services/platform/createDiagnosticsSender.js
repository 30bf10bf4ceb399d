/** Returns a function that posts one event as JSON, or null when no `endpoint` is configured. */
export function createDiagnosticsSender(endpoint) {
    if (!endpoint) {
        return null;
    }
    return async function sendEvent(event) {
        const response = await fetch(endpoint, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            credentials: 'omit',
            body: JSON.stringify(event),
        });
        if (!response.ok) {
            throw new Error(`The diagnostics endpoint answered with status ${response.status}`);
        }
    };
}
