import { scanController } from './scanController.js';

test('reports the description step even when it starts right after the last point arrives', async () => {
    const client = {
        async listPoints({ onProgress }) {
            onProgress({ loadedCount: 1, totalCount: 1 });
            return [{ ref: 'analog-input:1', name: 'SA-T' }];
        },
        readPointDescriptions: async () => [''],
        listStructuredViews: async () => [],
    };
    const steps = [];

    await scanController(client, { onProgress: ({ step }) => steps.push(step) });

    expect(steps).toEqual(['points', 'descriptions']);
});
