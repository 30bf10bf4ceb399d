import { clampPercent, getWave, moveOutsideTemp, moveSensor } from './physics.js';
import * as Points from './pointDefinitions.js';
import { States, Units } from './unitsAndStates.js';

const IDLE_WATER_TEMP = 62;

const POINTS = {
    supplyTemp: Points.defineSensor(1, 'Chilled water supply temp', 44.2, Units.FAHRENHEIT),
    returnTemp: Points.defineSensor(2, 'Chilled water return temp', 54.1, Units.FAHRENHEIT),
    outsideTemp: Points.defineSensor(3, 'Outside air temp', 84.6, Units.FAHRENHEIT),
    pressure: Points.defineSensor(4, 'Differential pressure', 12, Units.PSI),
    load: Points.defineSensor(5, 'Chiller load', 68, Units.PERCENT),
    pumpSpeed: Points.defineActuator(1, 'Pump speed', 72),
    setpoint: Points.defineSetpoint(1, 'Chilled water setpoint', 44, Units.FAHRENHEIT, [40, 55]),
    chillerStatus: Points.defineState(
        'binary-input:1',
        'Chiller status',
        1,
        States.STOPPED_RUNNING,
    ),
    pumpStatus: Points.defineState('binary-input:2', 'Pump status', 1, States.STOPPED_RUNNING),
    chillerEnable: Points.defineCommand(1, 'Chiller enable', 1, States.DISABLED_ENABLED),
    pumpCommand: Points.defineCommand(2, 'Pump command', 1, States.STOP_START),
};

/** One chiller, which runs only while its pump does. */
export function installChillerPlant(device) {
    const points = Points.addPoints(device, POINTS);

    device.addTickListener(({ tickCount }) => {
        const pumpStatus = points.pumpCommand.getValue();
        const chillerStatus = pumpStatus * points.chillerEnable.getValue();
        const setpoint = points.setpoint.getValue();
        const load = clampPercent(68 + 4 * (44 - setpoint) + 3 * getWave(tickCount, 90));
        const supplyTemp = setpoint + 0.2 + 0.3 * getWave(tickCount, 40);

        points.pumpStatus.setValue(pumpStatus);
        points.chillerStatus.setValue(chillerStatus);
        moveSensor(points.load, load * chillerStatus, 0.2);
        moveSensor(points.pressure, 12 * pumpStatus * (points.pumpSpeed.getValue() / 72) ** 2, 0.4);
        moveSensor(points.supplyTemp, chillerStatus ? supplyTemp : IDLE_WATER_TEMP, 0.1);
        moveSensor(
            points.returnTemp,
            points.supplyTemp.getValue() + 0.145 * points.load.getValue(),
            0.1,
        );
        moveOutsideTemp(points.outsideTemp, tickCount);
    });
}
