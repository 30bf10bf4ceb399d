import { commandOutput, getWave, moveActuator, moveOutsideTemp, moveSensor } from './physics.js';
import * as Points from './pointDefinitions.js';
import { States, Units } from './unitsAndStates.js';

const IDLE_ZONE_TEMP = 82;

const POINTS = {
    supplyTemp: Points.defineSensor(1, 'SA-T', 57.2, Units.FAHRENHEIT),
    returnTemp: Points.defineSensor(2, 'RA-T', 74.9, Units.FAHRENHEIT),
    mixedTemp: Points.defineSensor(3, 'MA-T', 76.8, Units.FAHRENHEIT),
    outsideTemp: Points.defineSensor(4, 'OA-T', 84.6, Units.FAHRENHEIT),
    zoneTemp: Points.defineSensor(5, 'ZN-T', 74.2, Units.FAHRENHEIT),
    ductStatic: Points.defineSensor(6, 'SA-SP', 1.1, Units.INCHES_OF_WATER),
    coolingOutput: Points.defineActuator(1, 'CLG-O', 58),
    heatingOutput: Points.defineActuator(2, 'HTG-O', 0),
    outsideDamper: Points.defineActuator(3, 'OAD-O', 20),
    fanSpeed: Points.defineActuator(4, 'SF-SPD', 70),
    zoneSetpoint: Points.defineSetpoint(1, 'ZN-T-SP', 74, Units.FAHRENHEIT, [60, 85]),
    minimumOutsideAir: Points.defineSetpoint(2, 'OAD-MINPOS', 20, Units.PERCENT, [0, 100]),
    fanStatus: Points.defineState('binary-input:1', 'SF-S', 1, States.OFF_ON),
    filterStatus: Points.defineState('binary-input:2', 'FILT-S', 0, ['Clean', 'Dirty']),
    fanCommand: Points.defineCommand(1, 'SF-C', 1, States.STOP_START),
    occupancy: Points.defineState('binary-value:1', 'OCC-C', 1, States.OCCUPANCY),
};

function controlUnit(points) {
    commandOutput(points.fanCommand, points.occupancy.getValue());
    const fanStatus = points.fanCommand.getValue();
    const zoneError = points.zoneTemp.getValue() - points.zoneSetpoint.getValue();
    const demand = fanStatus * (56 + 10 * zoneError);
    points.fanStatus.setValue(fanStatus);
    moveActuator(points.fanSpeed, 70 * fanStatus);
    moveActuator(points.coolingOutput, demand);
    moveActuator(points.heatingOutput, -demand);
    moveActuator(points.outsideDamper, points.minimumOutsideAir.getValue() * fanStatus);
}

function updateSensors(points, tickCount) {
    const fanStatus = points.fanStatus.getValue();
    const returnTemp = points.returnTemp.getValue();
    const mixedTemp =
        returnTemp +
        ((points.outsideTemp.getValue() - returnTemp) * points.outsideDamper.getValue()) / 100;
    const supplyTemp =
        mixedTemp - 0.338 * points.coolingOutput.getValue() + 0.3 * points.heatingOutput.getValue();
    moveOutsideTemp(points.outsideTemp, tickCount);
    moveSensor(points.mixedTemp, mixedTemp, 0.2);
    moveSensor(points.supplyTemp, supplyTemp + 0.4 * getWave(tickCount, 36), 0.3);
    moveSensor(points.zoneTemp, fanStatus ? supplyTemp + 17 : IDLE_ZONE_TEMP, 0.004);
    moveSensor(points.returnTemp, points.zoneTemp.getValue() + 0.7, 0.05);
    moveSensor(points.ductStatic, 1.1 * fanStatus * (points.fanSpeed.getValue() / 70) ** 2, 0.4);
}

/** A packaged single-zone unit. */
export function installRooftopUnit(device) {
    const points = Points.addPoints(device, POINTS);
    device.addTickListener(({ tickCount }) => {
        controlUnit(points);
        updateSensors(points, tickCount);
    });
}
