import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { advanceTime, openRoute, renderApp, renderConnectedApp } from './support/renderApp';
import { AHU_PANEL, BOILER_ROOM } from './support/sampleControllers.js';

const SELECTION_STATES_BY_ROLE = {
    tab: 'selected',
    radio: 'checked',
    switch: 'checked',
    checkbox: 'checked',
};

const startDisconnected = () => renderApp({ controllers: [AHU_PANEL] });
const startConnecting = () => renderConnectedApp({ switches: { isOffline: true } });
const startWithView = () => renderConnectedApp();
const startWithoutView = () => renderConnectedApp({ controller: BOILER_ROOM });

async function startCreatingScreens() {
    await startWithoutView();
    await openRoute('/create-screens');
}

/** Each route file, how to start the app for it, and the link that opens it. */
const ROUTES = [
    ['index', startDisconnected],
    ['controller-form', startDisconnected, '/controller-form'],
    ['settings', startDisconnected, '/settings'],
    ['activity', startDisconnected, '/activity?controllerId=controller-1'],
    ['connect', startConnecting],
    ['site/(tabs)/equipment/index', startWithView],
    ['site/(tabs)/equipment/[pageId]', startWithView, '/site/equipment/fans'],
    ['site/(tabs)/schedules', startWithView, '/site/schedules'],
    ['site/(tabs)/trends', startWithView, '/site/trends'],
    ['site/(tabs)/alarms', startWithView, '/site/alarms'],
    ['site/(tabs)/settings', startWithView, '/site/settings'],
    ['site/point', startWithView, '/site/point?ref=analog-value:1'],
    ['site/schedule', startWithView, '/site/schedule?ref=schedule:1'],
    ['site/trend', startWithView, '/site/trend?ref=trend-log:1'],
    ['site/find', startWithView, '/site/find'],
    ['site/overrides', startWithView, '/site/overrides'],
    ['site/device-info', startWithView, '/site/device-info'],
    ['site/network', startWithView, '/site/network'],
    ['system/index', startWithoutView],
    ['system/device-info', startWithoutView, '/system/device-info'],
    ['system/points', startWithoutView, '/system/points'],
    ['system/alarms', startWithoutView, '/system/alarms'],
    ['system/network', startWithoutView, '/system/network'],
    ['create-screens/index', startCreatingScreens],
    ['create-screens/detail', startCreatingScreens, '/create-screens/detail'],
];

function listControls() {
    return screen.root.findAll(
        (node) =>
            typeof node.type === 'string' &&
            (node.type === 'TextInput' || Boolean(node.props.onClick)) &&
            !isHiddenFromAccessibility(node),
    );
}

function findProblem({ type, props }) {
    const label = props.accessibilityLabel ?? props['aria-label'];
    const role = props.role ?? props.accessibilityRole;
    const stateName = SELECTION_STATES_BY_ROLE[role];
    if (!label?.trim() || /undefined|null|NaN/.test(label)) {
        return `a ${role ?? type} has the label ${label}`;
    }
    if (type !== 'TextInput' && !role) {
        return `"${label}" has no role`;
    }
    if (stateName && props.accessibilityState?.[stateName] === undefined) {
        return `"${label}" has no ${stateName} state`;
    }
    return null;
}

test('the list of routes is complete', () => {
    const routeFiles = getMockContext('./app')
        .keys()
        .map((key) => key.replace(/^\.\/|\.jsx$/g, ''))
        .filter((name) => !/_layout$|^\+/.test(name));

    expect(ROUTES.map(([name]) => name).sort()).toEqual(routeFiles.sort());
});

test.each(ROUTES.map(([name, startApp, href]) => ({ name, startApp, href })))(
    'every control of $name has a role, a label and a state',
    async ({ name, startApp, href }) => {
        await startApp();
        await (href ? openRoute(href) : advanceTime());
        const controls = listControls();

        expect(screen.getSegments().join('/')).toBe(name.replace(/\/?index$/, ''));
        expect(controls).not.toHaveLength(0);
        expect(controls.map(findProblem).filter(Boolean)).toEqual([]);
    },
);
