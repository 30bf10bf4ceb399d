import { AHU_PANEL } from '../../e2e/support/sampleControllers.js';

/**
 * Returns a scene that calls `prepare(app)`, connects to `controller`, and calls `run(app)`.
 * Other `options` go to createDevServices.
 */
export function createConnectedScene(
    name,
    run,
    { controller = AHU_PANEL, prepare, ...options } = {},
) {
    return {
        name,
        options: { controllers: [controller], ...options },
        async run(app) {
            await prepare?.(app);
            await app.connectTo(controller);
            await run?.(app);
        },
    };
}
