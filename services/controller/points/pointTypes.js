import { getObjectTypeName, isObjectRef } from '../../bacnet/codec/objectRef.js';

const POINT_TYPES = new Map([
    ['analog-input', { type: 'analog', writable: false }],
    ['analog-output', { type: 'analog', writable: true }],
    ['analog-value', { type: 'analog', writable: true }],
    ['binary-input', { type: 'binary', writable: false }],
    ['binary-output', { type: 'binary', writable: true }],
    ['binary-value', { type: 'binary', writable: true }],
    ['multi-state-input', { type: 'multistate', writable: false }],
    ['multi-state-output', { type: 'multistate', writable: true }],
    ['multi-state-value', { type: 'multistate', writable: true }],
]);

/** Returns `{ type, writable }` for the ref of a point, and null for anything else. */
export function getPointType(ref) {
    return isObjectRef(ref) ? (POINT_TYPES.get(getObjectTypeName(ref)) ?? null) : null;
}
