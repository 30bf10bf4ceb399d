import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ConfirmedService } from '../constants/bacnetProtocol.js';
import { TagReader } from '../services/bacnet/codec/TagReader.js';
import {
    advanceTime,
    getButton,
    loseConnection,
    pressControl,
    renderConnectedApp,
    TABLET_WINDOW,
} from './support/renderApp';
import { AHU_PANEL } from './support/sampleControllers.js';

const SUPPLY_TEMP_LOG = '/site/trend?ref=trend-log:1';
const FAN_STATUS_LOG = '/site/trend?ref=trend-log:9';
const CHART_SIZE = { width: 320, height: 300 };

function openAhuRoute(href, options) {
    return renderConnectedApp({ href, ...options });
}

function getChart() {
    return screen.getByRole('adjustable', { name: /^Chart of/ });
}

async function dragOnChart(x) {
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: CHART_SIZE } });
    await advanceTime(1);
    act(() => fireGestureHandler(getByGestureTestId('trend-chart-drag'), [{ x }]));
}

function listReadLogRefs(device) {
    const refs = device.requests
        .filter(({ serviceChoice }) => serviceChoice === ConfirmedService.READ_RANGE)
        .map(({ payload }) => new TagReader(payload).readObjectRef(0));
    return [...new Set(refs)];
}

describe('the list', () => {
    test('opens a log with its summary of the last 24 hours', async () => {
        await openAhuRoute('/site/trends');

        await pressControl(/^Supply air temp, 55\.\d °F$/);

        expect(screen.getByRole('radio', { name: '24 h' })).toBeChecked();
        expect(screen.getByLabelText(/^Minimum, 54\.\d °F/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Average, 6\d\.\d °F, 1,3\d\d records$/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Maximum, 70\.\d °F, Today/)).toBeOnTheScreen();
    });

    test('reads no records of the logs that are off screen', async () => {
        const { device } = await openAhuRoute('/site/trends');

        expect(listReadLogRefs(device)).toContain('trend-log:1');
        expect(listReadLogRefs(device)).not.toContain('trend-log:10');
    });

    test('stays beside the chart on a tablet', async () => {
        await openAhuRoute('/site/trends', { window: TABLET_WINDOW });

        await pressControl(/^Zone temp, /);

        expect(getButton(/^Zone temp, /)).toBeSelected();
        expect(getChart()).toHaveAccessibleName('Chart of Zone temp');
    });
});

describe('the chart', () => {
    test('draws the first pages of seven days while the rest arrive', async () => {
        const { fakeController } = await openAhuRoute(SUPPLY_TEMP_LOG);
        fakeController.setSwitches({ latencyMs: 100 });

        await pressControl('7 days', 'radio');

        expect(getChart()).toBeOnTheScreen();
        expect(
            screen.getByRole('progressbar', { name: 'Reading older records' }),
        ).toBeOnTheScreen();

        await advanceTime(10_000);

        expect(screen.getByLabelText(/^Average, .*, 9,98\d records$/)).toBeOnTheScreen();
    });

    test('shows the record under a finger', async () => {
        await openAhuRoute(SUPPLY_TEMP_LOG);

        await dragOnChart(CHART_SIZE.width / 4);

        expect(
            screen.getByText(/^Yesterday 1:\d\d\sPM$/, { includeHiddenElements: true }),
        ).toBeOnTheScreen();
    });

    test('a screen reader steps back through the range, into the gap', async () => {
        await openAhuRoute(SUPPLY_TEMP_LOG);

        for (let hourCount = 0; hourCount < 8; hourCount++) {
            fireEvent(getChart(), 'accessibilityAction', {
                nativeEvent: { actionName: 'decrement' },
            });
        }

        expect(getChart()).toHaveAccessibilityValue({
            text: /^No data, Today 12:2\d\sAM to (1:5|2:0)\d\sAM$/,
        });
    });

    test('uses the display units', async () => {
        await openAhuRoute(SUPPLY_TEMP_LOG, { preferences: { tempUnits: 'celsius' } });

        expect(screen.getByLabelText(/^Maximum, 21\.\d °C/)).toBeOnTheScreen();
    });

    test('offers the next longer range when one is empty', async () => {
        await openAhuRoute(FAN_STATUS_LOG);
        await pressControl('1 h', 'radio');

        await pressControl('Show 24 h');

        expect(getChart()).toBeOnTheScreen();
    });

    test('summarizes a binary log in its state names', async () => {
        await openAhuRoute(FAN_STATUS_LOG);

        expect(screen.getByLabelText(/^Minimum, Stopped/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Mostly, \w+, 5\d% of the time$/)).toBeOnTheScreen();
    });

    test('adds the records that are logged while it is open', async () => {
        await openAhuRoute(SUPPLY_TEMP_LOG);

        await advanceTime(61_000);

        expect(screen.getByLabelText(/^Latest record, .*, 9:42\sAM$/)).toBeOnTheScreen();
    });

    test("uses the controller's clock and says that it is off", async () => {
        await openAhuRoute(SUPPLY_TEMP_LOG, {
            prepare: ({ device }) => device.setOptions({ clockOffsetMs: -3 * 3_600_000 }),
        });

        expect(screen.getByText('Controller clock is 3 h behind')).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Latest record, .*, 6:41\sAM$/)).toBeOnTheScreen();
    });

    test('opens in a view-only session, and writes nothing', async () => {
        const { device } = await openAhuRoute(SUPPLY_TEMP_LOG, {
            controller: { ...AHU_PANEL, isViewOnly: true },
        });

        expect(getChart()).toBeOnTheScreen();
        expect(device.writes).toEqual([]);
    });

    test('offers to try again when the controller refuses the read', async () => {
        await openAhuRoute(SUPPLY_TEMP_LOG, {
            prepare: ({ device }) => device.removeService(ConfirmedService.READ_RANGE),
        });

        expect(screen.getByText('Could not read the records')).toBeOnTheScreen();
        expect(getButton('Try again')).toBeOnTheScreen();
    });

    test('keeps its pages through a lost connection, and reads the rest afterwards', async () => {
        const { fakeController } = await openAhuRoute(SUPPLY_TEMP_LOG);
        fakeController.setSwitches({ latencyMs: 100 });
        await pressControl('7 days', 'radio');

        await loseConnection({ fakeController });

        expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Average, .*, So far$/)).toBeOnTheScreen();

        fakeController.setSwitches({ isOffline: false, latencyMs: 0 });
        await advanceTime(10_000);

        expect(screen.getByLabelText(/^Average, .*, 9,98\d records$/)).toBeOnTheScreen();
    });
});

describe('View trend', () => {
    test('opens the log of the point', async () => {
        await openAhuRoute('/site/point?ref=analog-output:1');

        await pressControl('View trend');

        expect(getChart()).toHaveAccessibleName('Chart of Cooling valve');
        expect(screen.getByRole('radio', { name: '24 h' })).toBeChecked();
    });

    test('charts the live readings of a point without a log', async () => {
        const { device } = await openAhuRoute('/site/trend?pointRef=analog-value:1');

        device.getPoint('analog-value:1').writeSlot(8, 68);
        await advanceTime(6000);

        expect(screen.getByText('Live readings')).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Minimum, 68\.0 °F/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Maximum, 73\.0 °F/)).toBeOnTheScreen();
    });
});
