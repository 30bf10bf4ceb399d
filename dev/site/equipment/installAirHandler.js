import { AIR_HANDLER_POINTS, AIR_HANDLER_ZONES } from './airHandlerPoints.js';
import { commandOutput, getWave, moveActuator, moveOutsideTemp, moveSensor } from './physics.js';
import * as Points from './pointDefinitions.js';

const IDLE_ZONE_TEMP = 80;

function getStateText(point) {
    return point.states[point.getValue() - 1];
}

function controlFans(points) {
    const fanMode = getStateText(points.fanMode);
    // An unoccupied unit still runs while the zone is above its setpoint.
    const isNeeded =
        points.occupancy.getValue() === 1 ||
        points.zoneTemp.getValue() > points.zoneSetpoint.getValue();
    const isRequested =
        getStateText(points.unitMode) !== 'Off' &&
        (fanMode === 'On' || (fanMode === 'Auto' && isNeeded));
    commandOutput(points.supplyFanCommand, Number(isRequested));
    points.supplyFanStatus.setValue(points.supplyFanCommand.getValue());
    commandOutput(points.returnFanCommand, points.supplyFanStatus.getValue());
    points.returnFanStatus.setValue(points.returnFanCommand.getValue());

    const speed = 78 * Math.sqrt(Math.max(0, points.staticSetpoint.getValue()) / 1.5);
    moveActuator(points.supplyFanSpeed, speed * points.supplyFanStatus.getValue());
    moveActuator(points.returnFanSpeed, speed * 0.9 * points.returnFanStatus.getValue());
}

/** The cooling (positive) or heating (negative) that the unit calls for, in percent. */
function getDemand(points) {
    const zoneError = points.zoneTemp.getValue() - points.zoneSetpoint.getValue();
    const supplyReset = 55 - points.supplySetpoint.getValue();
    const demandsByMode = {
        Heat: Math.min(0, 10 * (zoneError + points.zoneDeadband.getValue() / 2)),
        Cool: Math.max(0, 50.4 + 4 * (zoneError + supplyReset)),
        Auto: 50.4 + 4 * (zoneError + supplyReset),
    };
    return demandsByMode[getStateText(points.unitMode)] ?? 0;
}

function controlCoilsAndDampers(points) {
    const isRunning = points.supplyFanStatus.getValue() === 1;
    const demand = isRunning ? getDemand(points) : 0;
    const isEconomizing =
        demand > 0 &&
        points.economizerEnable.getValue() === 1 &&
        points.outsideTemp.getValue() < points.economizerLimit.getValue();
    const ventilationPercent = points.minimumOutsideAir.getValue() * points.occupancy.getValue();
    const outsideAirPercent = isEconomizing ? 100 : ventilationPercent;

    moveActuator(points.coolingValve, demand);
    moveActuator(points.heatingValve, -demand);
    moveActuator(points.outsideDamper, isRunning ? outsideAirPercent : 0);
    moveActuator(points.returnDamper, 100 - points.outsideDamper.getValue());
    moveActuator(points.exhaustDamper, points.outsideDamper.getValue());

    const [stateText] = [
        ['Off', !isRunning],
        ['Economizing', isEconomizing],
        ['Cooling', points.coolingValve.getValue() > 1],
        ['Heating', points.heatingValve.getValue() > 1],
        ['Ventilating', true],
    ].find(([, isActive]) => isActive);
    points.operatingState.setValue(points.operatingState.states.indexOf(stateText) + 1);
}

function updateAirflow(points, tickCount) {
    // 1 at the design speed. By the fan laws, pressure rises with the square of the flow.
    const flowRatio = (points.supplyFanStatus.getValue() * points.supplyFanSpeed.getValue()) / 78;
    const turbulence = 1 + 0.015 * getWave(tickCount, 23);
    moveSensor(points.supplyAirflow, 9360 * flowRatio * turbulence, 0.4);
    moveSensor(points.ductStatic, 1.48 * flowRatio ** 2 * turbulence, 0.4);
    moveSensor(points.filterPressure, 1.3 * flowRatio ** 2, 0.4);

    const ventilation = flowRatio * points.outsideDamper.getValue();
    moveSensor(
        points.zoneCo2,
        420 + 8800 / (10 + ventilation) + 20 * getWave(tickCount, 200),
        0.05,
    );
}

function updateTemperatures(points, tickCount) {
    const outsideFraction = points.outsideDamper.getValue() / 100;
    const mixedTemp =
        points.outsideTemp.getValue() * outsideFraction +
        points.returnTemp.getValue() * (1 - outsideFraction);
    const supplyTemp =
        mixedTemp - 0.338 * points.coolingValve.getValue() + 0.3 * points.heatingValve.getValue();
    const isRunning = points.supplyFanStatus.getValue() === 1;

    moveOutsideTemp(points.outsideTemp, tickCount);
    moveSensor(points.mixedTemp, mixedTemp, 0.2);
    moveSensor(points.supplyTemp, supplyTemp + 0.4 * getWave(tickCount, 30), 0.3);
    moveSensor(points.zoneTemp, isRunning ? supplyTemp + 21 : IDLE_ZONE_TEMP, 0.004);
    moveSensor(points.returnTemp, points.zoneTemp.getValue() - 2.6, 0.05);
    moveSensor(points.returnHumidity, 46 + 1.5 * getWave(tickCount, 420), 0.1);
}

/** A single-duct air handler with an economizer and four zones, on a warm day. */
export function installAirHandler(device) {
    const points = Points.addPoints(device, AIR_HANDLER_POINTS);
    const zones = AIR_HANDLER_ZONES.map((zone) => ({
        ...Points.addPoints(device, zone),
        offset: zone.temp.value - zone.setpoint.value,
    }));

    device.addTickListener(({ tickCount }) => {
        controlFans(points);
        controlCoilsAndDampers(points);
        updateAirflow(points, tickCount);
        updateTemperatures(points, tickCount);
        zones.forEach(({ temp, setpoint, offset }, index) => {
            const heldTemp =
                setpoint.getValue() + offset + 0.4 * getWave(tickCount, 170 + 40 * index);
            moveSensor(temp, points.supplyFanStatus.getValue() ? heldTemp : IDLE_ZONE_TEMP, 0.02);
        });
    });
}
