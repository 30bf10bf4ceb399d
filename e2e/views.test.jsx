import { act, fireEvent, screen } from '@testing-library/react-native';

import { ConfirmedService } from '../constants/bacnetProtocol.js';
import { describePoint } from '../features/views/elements/describePoint.js';
import { TagWriter } from '../services/bacnet/codec/TagWriter.js';
import { encodeViewFile, VIEW_FILE_REF } from '../services/controller/views/viewFile.js';
import {
    advanceTime,
    getButton,
    loseConnection,
    PHONE_WINDOW,
    pressControl,
    queryButton,
    renderConnectedApp,
    typeText,
} from './support/renderApp';
import { AHU_PANEL } from './support/sampleControllers.js';
import { LARGE_VIEW, MINIMAL_VIEW, NAMED_VIEW } from './support/sampleViews.js';

// Each render of a point element calls describePoint once, so its calls count renders.
jest.mock('../features/views/elements/describePoint.js', () => ({
    describePoint: jest.fn(
        jest.requireActual('../features/views/elements/describePoint.js').describePoint,
    ),
}));

const REFRESH_MS = 5000;

/** Connects to AHU Panel, which holds `view` in place of its own if given, and extra `points`. */
function openViewHost({ view, points = [], ...options } = {}) {
    return renderConnectedApp({
        ...options,
        prepare({ device }) {
            points.forEach((point) => device.addPoint(point));
            if (view) {
                const bytes = encodeViewFile(view);
                device.getObject(VIEW_FILE_REF).getBytes = () => bytes;
            }
        },
    });
}

async function chooseMenuItem(title) {
    await pressControl('More');
    await pressControl(title);
}

describe('pages', () => {
    test('a link pushes its page, and Back returns', async () => {
        await openViewHost();

        await pressControl('All zones', 'link');
        expect(screen.getByLabelText(/^North office, /)).toBeOnTheScreen();

        await pressControl('Back');
        expect(screen.getByRole('tab', { name: 'Air handler' })).toBeSelected();
    });

    test('a link opens a page whose id has URL syntax', async () => {
        await openViewHost({ view: MINIMAL_VIEW });

        await pressControl('Spare', 'link');

        expect(screen.getByText('This page is empty')).toBeOnTheScreen();
    });

    test('the page list finds a page among 100', async () => {
        await openViewHost({ view: LARGE_VIEW });

        await pressControl('All pages');
        typeText('Search pages', ' floor 87');
        await pressControl('Floor 87');

        expect(screen.getByRole('tab', { name: 'Floor 87' })).toBeSelected();
    });
});

describe('header', () => {
    test('the bell shows the number of unacknowledged alarms and opens them', async () => {
        await openViewHost({ view: MINIMAL_VIEW });

        await pressControl('Alarms, 3 to acknowledge');

        expect(screen.getByRole('heading', { name: 'Alarms' })).toBeOnTheScreen();
    });

    test('the menu offers no review of screens that the controller supplies', async () => {
        await openViewHost({ view: MINIMAL_VIEW });

        await pressControl('More');

        expect(getButton('Find a point')).toBeOnTheScreen();
        expect(queryButton('Review screens')).toBeNull();
    });
});

describe('elements', () => {
    test('a view without optional fields shows live values', async () => {
        await openViewHost({ view: MINIMAL_VIEW });

        expect(screen.getByLabelText('Zone setpoint, 73.0 °F')).toBeOnTheScreen();
    });

    test('a button fills in its value and writes nothing', async () => {
        const { device } = await openViewHost();
        await pressControl('Zones', 'tab');

        await pressControl('Night setback');

        expect(getButton('Write 80.0 °F')).toBeEnabled();
        expect(device.writes).toEqual([]);
    });

    test('a button is disabled in a view-only session', async () => {
        await openViewHost({ controller: { ...AHU_PANEL, isViewOnly: true } });

        await pressControl('Zones', 'tab');

        expect(getButton('Night setback')).toBeDisabled();
    });

    test('a point that does not exist says so beside live values', async () => {
        await openViewHost();

        await pressControl('Economizer', 'tab');

        expect(screen.getByLabelText('Relief airflow, Point not found')).toBeOnTheScreen();
        expect(screen.getByLabelText('High limit, 68.0 °F')).toBeOnTheScreen();
    });

    test('a temperature difference converts without the offset', async () => {
        const [page] = MINIMAL_VIEW.pages;
        const element = { ...page.elements[4], isDifference: true };

        await openViewHost({
            view: { pages: [{ ...page, elements: [element] }] },
            preferences: { tempUnits: 'celsius' },
        });

        expect(screen.getByText('40.6')).toBeOnTheScreen();
    });

    test('a stale value shows its age', async () => {
        const app = await openViewHost({ view: MINIMAL_VIEW });

        await loseConnection(app);

        expect(screen.getByLabelText('Zone setpoint, 73.0 °F, Not live')).toHaveTextContent(
            /Read 1\d s ago/,
        );
    });

    test('a renamed point is flagged under its current name', async () => {
        await openViewHost({ view: NAMED_VIEW });

        expect(screen.getByLabelText(/^Cool, Cooling valve, .*Renamed/)).toBeOnTheScreen();
    });

    test('at 200% text, a page opens as a list with full point names', async () => {
        await openViewHost({ window: { ...PHONE_WINDOW, fontScale: 2 } });

        expect(screen.queryByTestId('page-canvas')).toBeNull();
        expect(screen.getByLabelText(/^Supply air, \d/)).toHaveTextContent(/Supply air temp/);
    });

    test('the list stays chosen on a linked page', async () => {
        await openViewHost({
            view: {
                pages: [
                    MINIMAL_VIEW.pages[0],
                    { ...MINIMAL_VIEW.pages[0], id: MINIMAL_VIEW.pages[1].id, title: 'Copy' },
                ],
            },
        });
        await chooseMenuItem('Show as list');

        await pressControl('Copy', 'link');

        expect(screen.queryByTestId('page-canvas')).toBeNull();
        expect(screen.getByLabelText('Zone setpoint, 73.0 °F')).toBeOnTheScreen();
    });
});

describe('a page of 500 tiles', () => {
    async function openLargePage() {
        const [page] = LARGE_VIEW.pages;
        const points = page.elements.map(({ pointRef: ref, text: name }) => ({
            ref,
            name,
            value: 50,
            units: 'percent',
        }));
        const { device } = await openViewHost({ view: { pages: [page] }, points });
        await advanceTime(REFRESH_MS);
        return device;
    }

    /** Returns the numbers of the tiles whose points the next refresh asks for. */
    async function listPolledTiles(device) {
        const requestCount = device.requests.length;
        await advanceTime(REFRESH_MS);
        const payloads = device.requests
            .slice(requestCount)
            .filter(
                ({ serviceChoice }) => serviceChoice === ConfirmedService.READ_PROPERTY_MULTIPLE,
            )
            .map(({ payload }) => Buffer.from(payload));
        return LARGE_VIEW.pages[0].elements.flatMap(({ pointRef }, index) => {
            const objectId = Buffer.from(new TagWriter().writeObjectRef(pointRef, 0).toBytes());
            return payloads.some((payload) => payload.includes(objectId)) ? [index] : [];
        });
    }

    test('mounts only the tiles near the screen', async () => {
        await openLargePage();

        expect(screen.getAllByLabelText(/^Tile \d+, 50 %$/).length).toBeLessThan(40);
    });

    test('polls only the tiles near the scroll position', async () => {
        const device = await openLargePage();

        fireEvent.scroll(screen.getByTestId('page-canvas'), {
            nativeEvent: { contentOffset: { y: 10_700 } },
        });
        await advanceTime();
        const polledTiles = await listPolledTiles(device);

        expect(polledTiles).toEqual(expect.arrayContaining([200, 213]));
        expect(polledTiles.length).toBeLessThanOrEqual(40);
    });

    test('renders only the element whose value changed', async () => {
        const device = await openLargePage();
        describePoint.mockClear();

        act(() => device.getPoint('analog-value:1003').setValue(61));
        await advanceTime(REFRESH_MS);

        expect(screen.getByLabelText('Tile 3, 61 %')).toBeOnTheScreen();
        expect(describePoint.mock.calls.map(([element]) => element.text)).toEqual(['Tile 3']);
    });
});
