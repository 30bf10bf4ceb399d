import { ErrorCode } from '../constants/errorCodes.js';
import { describeError } from './describeError.js';

const GENERIC_MESSAGE = describeError(new TypeError('x is undefined'));
const DEVELOPER_CODES = [ErrorCode.INVALID_ARGUMENT, ErrorCode.UNEXPECTED];

test('every error code that a user can cause has its own words', () => {
    const details = { reason: 'other', subject: 'objects', limit: 1, problems: [] };
    const genericCodes = Object.values(ErrorCode).filter(
        (code) => describeError({ code, details }) === GENERIC_MESSAGE,
    );
    expect(genericCodes).toEqual(DEVELOPER_CODES);
});

test('a refusal gives the controller’s reason', () => {
    const error = { code: ErrorCode.DEVICE_ERROR, details: { reason: 'write-access-denied' } };
    expect(describeError(error)).toBe('The controller refused: write access denied.');
});

test('a refusal whose reason is not known still reads as a refusal', () => {
    expect(describeError({ code: ErrorCode.DEVICE_ERROR })).toBe(
        'The controller refused the request.',
    );
});
