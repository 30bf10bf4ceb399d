import { EventState } from '../../constants/bacnetEvents.js';
import { installAlarms } from '../simulator/alarms/installAlarms.js';

const { HIGH_LIMIT, LOW_LIMIT, NORMAL, OFFNORMAL } = EventState;
const PROOF_DELAY_SEC = 10;

/** Raises an alarm when equipment is commanded on and its status stays off. */
function defineFailureToStart(device, { statusRef, commandRef, ...definition }) {
    return {
        ref: statusRef,
        isOffnormal: (status) => status === 0 && device.getPoint(commandRef).getValue() === 1,
        timeDelaySec: PROOF_DELAY_SEC,
        ...definition,
    };
}

function listAirHandlerAlarms(device) {
    return [
        {
            ref: 'analog-input:5',
            message: 'Zone above 76 °F',
            priority: 40,
            highLimit: 76,
            deadband: 1,
            history: [{ eventState: HIGH_LIMIT, ageMinutes: 4 }],
        },
        {
            ref: 'analog-input:7',
            message: 'Filter needs changing',
            priority: 120,
            highLimit: 1.2,
            deadband: 0.2,
            history: [{ eventState: HIGH_LIMIT, ageMinutes: 49 }],
        },
        defineFailureToStart(device, {
            statusRef: 'binary-input:1',
            commandRef: 'binary-output:1',
            message: 'Fan failed to start',
            priority: 60,
            history: [
                { eventState: OFFNORMAL, ageMinutes: 219 },
                { eventState: NORMAL, ageMinutes: 211 },
            ],
        }),
        {
            ref: 'analog-output:3',
            message: 'Damper slow to open',
            priority: 140,
            history: [{ eventState: OFFNORMAL, ageMinutes: 1046, isAcknowledged: true }],
        },
        {
            ref: 'analog-input:1',
            message: 'Supply air below 45 °F',
            priority: 50,
            lowLimit: 45,
            deadband: 2,
        },
        {
            ref: 'analog-input:6',
            message: 'Duct static too high',
            priority: 30,
            highLimit: 2.2,
            deadband: 0.2,
        },
    ];
}

const CHILLER_PLANT_ALARMS = [
    {
        ref: 'analog-input:1',
        message: 'Chilled water above 48 °F',
        priority: 70,
        highLimit: 48,
        deadband: 1,
        history: [
            { eventState: HIGH_LIMIT, ageMinutes: 132 },
            { eventState: NORMAL, ageMinutes: 118 },
        ],
    },
];

/** These have no Event_Message_Texts, as on many installed controllers. */
const BOILER_ROOM_ALARMS = [
    {
        ref: 'analog-input:6',
        priority: 90,
        highLimit: 200,
        deadband: 20,
        history: [{ eventState: HIGH_LIMIT, ageMinutes: 26 }],
    },
    {
        ref: 'analog-input:4',
        priority: 110,
        lowLimit: 5,
        deadband: 1,
        history: [
            { eventState: LOW_LIMIT, ageMinutes: 1510 },
            { eventState: NORMAL, ageMinutes: 1495 },
        ],
    },
];

/** Rooftop Unit 4 has no alarm at first, and the VAV boxes have no alarm services. */
export function installSiteAlarms({ ahuPanel, chillerPlant, boilerRoom, rooftopUnit }) {
    installAlarms(ahuPanel, listAirHandlerAlarms(ahuPanel));
    installAlarms(chillerPlant, CHILLER_PLANT_ALARMS);
    installAlarms(boilerRoom, BOILER_ROOM_ALARMS);
    installAlarms(rooftopUnit, [{ ref: 'analog-input:5', highLimit: 80, deadband: 1 }]);
}
