import { z } from 'zod';

import { PRIORITY_COUNT } from '../../constants/bacnetObjects.js';
import { MANUAL_OPERATOR_PRIORITY } from '../../utils/priorities.js';
import { viewSchema } from '../controller/views/viewSchema.js';
import { controllerSchema } from './controllerSchema.js';
import { DocumentScope } from './createStorage.js';

export const MIN_REFRESH_SEC = 2;
export const MAX_REFRESH_SEC = 30;

const prioritySchema = z.int().min(1).max(PRIORITY_COUNT);

export const CONTROLLERS_DOCUMENT = {
    name: 'controllers',
    scope: DocumentScope.APP,
    schemaVersion: 1,
    schema: z.array(controllerSchema),
    defaultValue: [],
};

export const PREFERENCES_DOCUMENT = {
    name: 'preferences',
    scope: DocumentScope.APP,
    schemaVersion: 1,
    schema: z.object({
        writePriority: prioritySchema,
        refreshSec: z.int().min(MIN_REFRESH_SEC).max(MAX_REFRESH_SEC),
        tempUnits: z.enum(['controller', 'fahrenheit', 'celsius']),
        diagnosticsOn: z.boolean(),
    }),
    defaultValue: {
        writePriority: MANUAL_OPERATOR_PRIORITY,
        refreshSec: 5,
        tempUnits: 'controller',
        diagnosticsOn: false,
    },
};

export const VIEW_CACHE_DOCUMENT = {
    name: 'view-cache',
    scope: DocumentScope.DEVICE,
    schemaVersion: 1,
    schema: z.object({ checksum: z.string(), loadedAt: z.number(), view: viewSchema }),
    defaultValue: null,
};

export const CREATED_SCREENS_DOCUMENT = {
    name: 'created-screens',
    scope: DocumentScope.CONTROLLER,
    schemaVersion: 1,
    schema: z.object({ view: viewSchema, assignments: z.unknown(), needsReview: z.boolean() }),
    defaultValue: null,
};

/** The priority-array slots that this phone wrote and has not seen emptied or replaced. */
export const OWN_OVERRIDES_DOCUMENT = {
    name: 'overrides',
    scope: DocumentScope.DEVICE,
    schemaVersion: 1,
    schema: z.array(
        z.object({
            id: z.string(),
            ref: z.string(),
            name: z.string().nullable(),
            priority: prioritySchema,
            value: z.number(),
            writtenAt: z.number(),
        }),
    ),
    defaultValue: [],
};

/** Newest entry first. */
export const AUDIT_LOG_DOCUMENT = {
    name: 'activity',
    scope: DocumentScope.CONTROLLER,
    schemaVersion: 1,
    schema: z.array(
        z.object({
            id: z.string(),
            recordedAt: z.number(),
            kind: z.enum(['write', 'release', 'scheduleSave', 'acknowledge', 'deviceChange']),
            targetRef: z.string().nullable(),
            targetName: z.string().nullable(),
            detail: z.string().nullable(),
            note: z.string().nullable(),
            status: z.enum(['applied', 'preempted', 'mismatch', 'refused', 'unknown', 'notSent']),
            error: z.object({ code: z.string(), details: z.looseObject({}) }).nullable(),
            // Set when a later read showed whether a command of unknown status is in effect.
            check: z.object({ checkedAt: z.number(), isInEffect: z.boolean() }).nullable(),
            // Writes and releases only. Values are in the controller's units.
            change: z
                .object({
                    type: z.enum(['analog', 'binary', 'multistate']),
                    units: z.string().nullable(),
                    priority: prioritySchema.nullable(),
                    oldValue: z.number().nullable(),
                    oldText: z.string().nullable(),
                    newValue: z.number().nullable(),
                    newText: z.string().nullable(),
                })
                .nullable(),
        }),
    ),
    defaultValue: [],
};
