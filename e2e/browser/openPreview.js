import path from 'node:path';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');
const PREVIEW_URL = 'http://localhost/';
const START_TIME = new Date('2027-01-11T09:41:00Z');
const ACTION_TIMEOUT_MS = 30_000;
const TRANSITION_MS = 600;
const CLOCK_STEP_MS = 1000;
const LOSS_DETECTION_MS = 16_000;

// A browser scrolls a clipped view to reveal a control that is still sliding in; a phone does not.
const NO_SCROLL_STYLE = '[style*="overflow: hidden"] { overflow: clip !important }';

/** `insets` are those of the status bar and the home bar. */
export const VIEWPORTS = {
    small: { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
    phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
    portrait: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
    landscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

function serveBuildFile(route) {
    const { pathname } = new URL(route.request().url());
    const isPage = route.request().resourceType() === 'document';
    return route.fulfill({
        path: path.join(BUILD_DIRECTORY, isPage ? 'index.html' : decodeURIComponent(pathname)),
    });
}

/**
 * Opens the exported preview in a new page. `options` (JSON) go to createDevServices.
 * `consoleProblems` collects every console error, console warning and uncaught exception.
 */
export async function openPreview(
    browser,
    { viewport = VIEWPORTS.phone, deviceScaleFactor, options, hasFakeClock = true },
) {
    const { insets, ...size } = viewport;
    const page = await browser.newPage({
        viewport: size,
        deviceScaleFactor,
        locale: 'en-US',
        timezoneId: 'UTC',
        reducedMotion: 'reduce',
    });
    const consoleProblems = [];
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => consoleProblems.push(error.stack));
    page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
            consoleProblems.push(message.text());
        }
    });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.route('**/*', serveBuildFile);
    if (hasFakeClock) {
        await page.clock.install({ time: START_TIME });
    }
    await page.addInitScript(
        (plenumOptions) => Object.assign(globalThis, { plenumOptions }),
        options,
    );
    await page.goto(PREVIEW_URL);
    await page.addStyleTag({ content: NO_SCROLL_STYLE });
    await page.getByRole('heading', { name: 'Controllers', exact: true }).waitFor();

    const findControl = (name, role = 'button') =>
        page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
    const waitForText = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();
    const pressControl = (name, role) => findControl(name, role).click();

    function setSwitches(switches, host) {
        return page.evaluate(
            (args) => globalThis.plenum.fakeController.setSwitches(...args),
            host ? [switches, host] : [switches],
        );
    }

    async function advanceTime(durationMs) {
        for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
            await page.clock.runFor(CLOCK_STEP_MS);
        }
    }

    return {
        page,
        consoleProblems,
        findControl,
        waitForText,
        pressControl,
        typeText: (label, text) => findControl(label, 'textbox').fill(text),
        waitForTransition: () => page.waitForTimeout(TRANSITION_MS),

        async connectTo({ name }) {
            await pressControl(new RegExp(`^Connect to ${name}`));
            await page.waitForURL(/site|system/);
        },

        setSwitches,
        advanceTime,

        /** Takes the site offline. By default it waits until the session has noticed. */
        async loseConnection(durationMs = LOSS_DETECTION_MS) {
            await setSwitches({ isOffline: true });
            await advanceTime(durationMs);
        },

        setNetworkStatus: (status) =>
            page.evaluate((changes) => globalThis.plenum.network.setStatus(changes), status),

        /** Calls `action(device, argument)` in the page, so `action` can use no outer variable. */
        async runOnDevice({ host }, action, argument) {
            const device = await page.evaluateHandle(
                (deviceHost) => globalThis.plenum.fakeController.getDevice(deviceHost),
                host,
            );
            return device.evaluate(action, argument);
        },
    };
}
