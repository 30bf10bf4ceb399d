// What only a phone or a tablet does: its keyboard, screen reader, links and window sizes.
import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Keyboard, Linking } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import {
    advanceTime,
    openRoute,
    PHONE_WINDOW,
    pressControl,
    renderConnectedApp,
    TABLET_WINDOW,
    typeText,
} from './support/renderApp';
import { CHILLER_PLANT } from './support/sampleControllers.js';
import { addScheduleEntry } from './support/scheduleSteps.js';

const SETPOINT_HREF = '/site/point?ref=analog-value:1';
const KEYBOARD_HEIGHT = 300;

async function openSetpoint() {
    await renderConnectedApp();
    await openRoute(SETPOINT_HREF);
}

test('a sheet rises above the keyboard', async () => {
    await openSetpoint();

    await act(async () =>
        DeviceEventEmitter.emit('keyboardWillShow', {
            endCoordinates: {
                height: KEYBOARD_HEIGHT,
                screenY: PHONE_WINDOW.height - KEYBOARD_HEIGHT,
            },
        }),
    );

    const sheet = screen.UNSAFE_getByProps({ role: 'dialog' });
    expect(sheet.props.style[0].paddingBottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test('a sheet closes the keyboard of the screen below it', async () => {
    await renderConnectedApp();
    await openRoute('/site/find');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openRoute(SETPOINT_HREF);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the sign-in sheet is attached to the window, where iOS shows it above Point Detail', async () => {
    await renderConnectedApp({ controller: CHILLER_PLANT });

    const overlay = screen.UNSAFE_getByType(FullWindowOverlay);

    expect(within(overlay).getByLabelText('Password')).toBeOnTheScreen();
});

test('VoiceOver reads why a typed value is not valid', async () => {
    await openSetpoint();

    typeText('New value', '99');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Enter a value from 55 to 85 °F.',
    );
});

test('a schedule’s draft can be saved after a tablet’s window narrows', async () => {
    await renderConnectedApp({ window: TABLET_WINDOW });
    await openRoute('/site/schedules');
    await addScheduleEntry('8:00 PM');

    act(() => Dimensions.set({ window: PHONE_WINDOW }));
    await pressControl('Save');

    expect(screen.getByText('Schedule saved')).toBeOnTheScreen();
});

test('a link from another app does not open Point Detail during a session', async () => {
    await renderConnectedApp();
    const [, receiveLink] = Linking.addEventListener.mock.lastCall;

    await act(() => receiveLink({ url: `plenum:/${SETPOINT_HREF}&value=60` }));
    await advanceTime();

    expect(screen).toHavePathname('/site/equipment');
});
