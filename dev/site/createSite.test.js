import { createSite } from './createSite.js';

const MONDAY_MORNING = new Date(2027, 0, 11, 9, 41);

let site;

function advanceDevice(device, seconds) {
    jest.advanceTimersByTime(seconds * 1000);
    device.runDueTicks();
}

beforeEach(() => {
    jest.useFakeTimers({ now: MONDAY_MORNING });
    site = createSite();
});

test('a lower zone setpoint opens the cooling valve', () => {
    const { device } = site.ahuPanel;

    device.getPoint('analog-value:1').writeSlot(8, 68);
    advanceDevice(device, 10);

    expect(device.getPoint('analog-output:1').getValue()).toBeGreaterThan(80);
});

test('a stopped supply fan drops the duct static pressure', () => {
    const { device } = site.ahuPanel;

    device.getPoint('binary-output:1').writeSlot(8, 0);
    advanceDevice(device, 15);

    expect(device.getPoint('analog-input:6').getValue()).toBeCloseTo(0);
});

test('an override of an output outranks the program', () => {
    const { device } = site.ahuPanel;

    device.getPoint('analog-output:1').writeSlot(8, 5);
    advanceDevice(device, 30);

    expect(device.getPoint('analog-output:1').getValue()).toBe(5);
    expect(device.getPoint('analog-input:1').getValue()).toBeGreaterThan(70);
});

test('a stopped pump stops the chiller', () => {
    const { device } = site.chillerPlant;

    device.getPoint('binary-output:2').writeSlot(8, 0);
    advanceDevice(device, 1);

    expect(device.getPoint('binary-input:1').getValue()).toBe(0);
});

test('an unoccupied air handler cools a warm zone without outside air', () => {
    const { device } = site.ahuPanel;

    device.getPoint('binary-value:1').writeSlot(8, 0);
    advanceDevice(device, 30);

    expect(device.getPoint('binary-input:1').getValue()).toBe(1);
    expect(device.getPoint('analog-output:3').getValue()).toBeLessThan(1);
});
