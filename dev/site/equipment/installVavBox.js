import { getWave, moveActuator, moveSensor } from './physics.js';
import * as Points from './pointDefinitions.js';
import { States, Units } from './unitsAndStates.js';

const PRIMARY_AIR_TEMP = 55.4;
const OPEN_DAMPER_CFM = 1000;

function definePoints(zoneTemp) {
    return {
        zoneTemp: Points.defineSensor(1, 'ZN-T', zoneTemp, Units.FAHRENHEIT),
        dischargeTemp: Points.defineSensor(2, 'DA-T', PRIMARY_AIR_TEMP, Units.FAHRENHEIT),
        airflow: Points.defineSensor(3, 'SA-F', 480, Units.CFM),
        zoneCo2: Points.defineSensor(4, 'ZN-CO2', 610, 'parts-per-million'),
        damper: Points.defineActuator(1, 'DPR-O', 48),
        reheatValve: Points.defineActuator(2, 'HTG-O', 0),
        zoneSetpoint: Points.defineSetpoint(1, 'ZN-SP', 72, Units.FAHRENHEIT, [60, 85]),
        minimumAirflow: Points.defineSetpoint(2, 'CLG-MINFLOW', 200, Units.CFM, [
            0,
            OPEN_DAMPER_CFM,
        ]),
        maximumAirflow: Points.defineSetpoint(3, 'CLG-MAXFLOW', 800, Units.CFM, [
            0,
            OPEN_DAMPER_CFM,
        ]),
        airflowSetpoint: {
            ...Points.defineSetpoint(4, 'SAFLOW-SP', 480, Units.CFM, [0, OPEN_DAMPER_CFM]),
            isCommandable: false,
        },
        occupancySensor: Points.defineState('binary-input:1', 'OCC-S', 1, States.OCCUPANCY),
        occupancy: Points.defineState('multi-state-value:1', 'OCC-MODE', 1, [
            'Occupied',
            'Unoccupied',
            'Standby',
        ]),
    };
}

/** A pressure-independent VAV box with reheat, whose zone starts at `zoneTemp` (°F). */
export function installVavBox(device, zoneTemp) {
    const points = Points.addPoints(device, definePoints(zoneTemp));

    device.addTickListener(({ tickCount }) => {
        const zoneError = points.zoneTemp.getValue() - points.zoneSetpoint.getValue();
        const isOccupied = points.occupancy.getValue() === 1;
        const coolingAirflow = Math.min(points.maximumAirflow.getValue(), 450 + 60 * zoneError);
        const airflowSetpoint = Math.max(
            points.minimumAirflow.getValue(),
            isOccupied ? coolingAirflow : 0,
        );

        points.airflowSetpoint.setValue(Math.round(airflowSetpoint));
        moveActuator(points.damper, (100 * airflowSetpoint) / OPEN_DAMPER_CFM);
        moveActuator(points.reheatValve, isOccupied ? -20 * (zoneError + 2) : 0);

        const airflow = (OPEN_DAMPER_CFM * points.damper.getValue()) / 100;
        const reheatRise = 0.35 * points.reheatValve.getValue();
        moveSensor(points.airflow, airflow * (1 + 0.02 * getWave(tickCount, 19)), 0.4);
        moveSensor(points.dischargeTemp, PRIMARY_AIR_TEMP + reheatRise, 0.2);
        moveSensor(points.zoneTemp, zoneTemp + (480 - airflow) / 40 + reheatRise / 3, 0.004);
        moveSensor(points.zoneCo2, 610 + 25 * getWave(tickCount, 240), 0.1);
    });
}
