import { screen } from '@testing-library/react-native';

import { AHU_PANEL } from './support/sampleControllers.js';
import { pressControl, renderApp, typeText } from './support/renderApp';

test('acceptance 1: add a controller', async () => {
    await renderApp();
    expect(screen.getByText('No controllers yet')).toBeOnTheScreen();

    await pressControl('Add controller');
    typeText('Name', 'AHU Panel');
    typeText('Address', '10.0.0.20');
    typeText('Port', '47808');
    await pressControl('Save');

    expect(screen.getAllByRole('button', { name: /^Connect to/ })).toHaveLength(1);
    expect(screen.getByText('10.0.0.20:47808')).toBeOnTheScreen();
});
