import { pressControl, typeText } from './renderApp';

/** Adds an entry to the selected day or expanded exception. `time` is such as '7:00 AM'. */
export async function addScheduleEntry(time) {
    const [hour, minute, meridiem] = time.split(/[: ]/);
    await pressControl('Add entry');
    typeText('Hour', hour);
    typeText('Minute', minute);
    await pressControl(meridiem, 'radio');
    await pressControl('Done');
}
