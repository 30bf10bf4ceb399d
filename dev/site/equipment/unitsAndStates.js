export const Units = {
    FAHRENHEIT: 'degrees-fahrenheit',
    INCHES_OF_WATER: 'inches-of-water',
    PERCENT: 'percent',
    CFM: 'cubic-feet-per-minute',
    PSI: 'pounds-force-per-square-inch',
};

export const States = {
    OFF_ON: ['Off', 'On'],
    STOP_START: ['Stop', 'Start'],
    STOPPED_RUNNING: ['Stopped', 'Running'],
    DISABLED_ENABLED: ['Disabled', 'Enabled'],
    NORMAL_ALARM: ['Normal', 'Alarm'],
    OCCUPANCY: ['Unoccupied', 'Occupied'],
};
