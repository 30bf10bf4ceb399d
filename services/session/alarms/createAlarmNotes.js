import { z } from 'zod';

import { DocumentScope } from '../../storage/createStorage.js';

/** Whole acknowledgement notes by alarm id. A controller does not give a note back. */
const ALARM_NOTES_DOCUMENT = {
    name: 'alarm-notes',
    scope: DocumentScope.DEVICE,
    schemaVersion: 1,
    schema: z.record(z.string(), z.string()),
    defaultValue: {},
};

/** The notes of the listed alarms, which outlast the session. Activity keeps the older ones. */
export function createAlarmNotes(storage) {
    return {
        loadNotes: (controllerId) => storage.readDocument(ALARM_NOTES_DOCUMENT, controllerId),

        getNote(controllerId, alarmId) {
            return storage.getLoadedDocument(ALARM_NOTES_DOCUMENT, controllerId)?.[alarmId] ?? null;
        },

        /** Saves `note` for each of `alarmIds`, and drops the notes of alarms not in `listedIds`. */
        saveNote(controllerId, { note, alarmIds, listedIds }) {
            return storage.updateDocument(ALARM_NOTES_DOCUMENT, controllerId, (notes) =>
                Object.fromEntries([
                    ...Object.entries(notes).filter(([alarmId]) => listedIds.has(alarmId)),
                    ...alarmIds.map((alarmId) => [alarmId, note]),
                ]),
            );
        },
    };
}
