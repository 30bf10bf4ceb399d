import { commandOutput, getWave, moveActuator, moveOutsideTemp, moveSensor } from './physics.js';
import * as Points from './pointDefinitions.js';
import { States, Units } from './unitsAndStates.js';

const IDLE_WATER_TEMP = 90;

const POINTS = {
    supplyTemp: Points.defineSensor(1, 'HWS-T', 158.6, Units.FAHRENHEIT),
    returnTemp: Points.defineSensor(2, 'HWR-T', 141.2, Units.FAHRENHEIT),
    outsideTemp: Points.defineSensor(3, 'OA-T', 84.6, Units.FAHRENHEIT),
    pressure: Points.defineSensor(4, 'HW-DP', 11.8, Units.PSI),
    flow: Points.defineSensor(5, 'HW-FLOW', 126, 'us-gallons-per-minute'),
    flueTemp: Points.defineSensor(6, 'BLR1-FLUE-T', 212, Units.FAHRENHEIT),
    firingRate: Points.defineActuator(1, 'BLR1-MOD', 42),
    pumpSpeed: Points.defineActuator(2, 'HWP1-SPD', 64),
    supplySetpoint: Points.defineSetpoint(1, 'HWS-T-SP', 160, Units.FAHRENHEIT, [110, 190]),
    pressureSetpoint: Points.defineSetpoint(2, 'HW-DP-SP', 12, Units.PSI, [5, 25]),
    lockoutSetpoint: Points.defineSetpoint(3, 'OA-LOCKOUT-SP', 90, Units.FAHRENHEIT, [40, 100]),
    boilerStatus: Points.defineState('binary-input:1', 'BLR1-S', 1, States.OFF_ON),
    pumpStatus: Points.defineState('binary-input:2', 'HWP1-S', 1, States.OFF_ON),
    boilerAlarm: Points.defineState('binary-input:3', 'BLR1-ALM', 0, States.NORMAL_ALARM),
    boilerEnable: Points.defineCommand(1, 'BLR1-EN', 1, States.DISABLED_ENABLED),
    pumpCommand: Points.defineCommand(2, 'HWP1-C', 1, States.STOP_START),
    systemEnable: Points.defineState('binary-value:1', 'HW-SYS-EN', 1, States.DISABLED_ENABLED),
};

function controlPlant(points) {
    const isLockedOut = points.outsideTemp.getValue() > points.lockoutSetpoint.getValue();
    const plantCommand = isLockedOut ? 0 : points.systemEnable.getValue();
    commandOutput(points.pumpCommand, plantCommand);
    commandOutput(points.boilerEnable, plantCommand);
    points.pumpStatus.setValue(points.pumpCommand.getValue());
    points.boilerStatus.setValue(points.boilerEnable.getValue() * points.pumpStatus.getValue());

    const firingRate = 0.6 * (points.supplySetpoint.getValue() - IDLE_WATER_TEMP);
    const pumpSpeed = 64 * Math.sqrt(Math.max(0, points.pressureSetpoint.getValue()) / 12);
    moveActuator(points.firingRate, firingRate * points.boilerStatus.getValue());
    moveActuator(points.pumpSpeed, pumpSpeed * points.pumpStatus.getValue());
}

function updateSensors(points, tickCount) {
    const firingRate = points.firingRate.getValue() * points.boilerStatus.getValue();
    const flowRatio = (points.pumpSpeed.getValue() * points.pumpStatus.getValue()) / 64;
    moveSensor(
        points.supplyTemp,
        IDLE_WATER_TEMP + 1.64 * firingRate + getWave(tickCount, 50),
        0.1,
    );
    moveSensor(points.returnTemp, points.supplyTemp.getValue() - 0.41 * firingRate, 0.05);
    moveSensor(points.flueTemp, IDLE_WATER_TEMP + 2.9 * firingRate, 0.1);
    moveSensor(points.pressure, 11.8 * flowRatio ** 2, 0.4);
    moveSensor(points.flow, flowRatio * (126 + 2 * getWave(tickCount, 33)), 0.4);
    moveOutsideTemp(points.outsideTemp, tickCount);
}

/** One modulating boiler and its pump, which supply reheat water. */
export function installBoilerPlant(device) {
    const points = Points.addPoints(device, POINTS);
    device.addTickListener(({ tickCount }) => {
        controlPlant(points);
        updateSensors(points, tickCount);
    });
}
