import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';

const IDENTITY_FIELDS = ['deviceInstance', 'vendorId', 'name'];

/** Throws IDENTITY_MISMATCH, with `{ expected, actual }` as details, when any field differs. */
export function assertSameIdentity(expected, actual) {
    const changedFields = IDENTITY_FIELDS.filter((field) => expected[field] !== actual[field]);
    if (changedFields.length > 0) {
        throw new PlenumError(
            ErrorCode.IDENTITY_MISMATCH,
            `The device differs from the saved controller in ${changedFields.join(', ')}`,
            { details: { expected, actual } },
        );
    }
}

/** Checks `actual` against the saved controller's known identity and its typed device instance. */
export function assertControllerIdentity(controller, actual) {
    const { identity, deviceInstance } = controller;
    assertSameIdentity(identity ?? actual, actual);
    assertSameIdentity(
        { ...actual, deviceInstance: deviceInstance ?? actual.deviceInstance },
        actual,
    );
}

/** Returns `{ expected, actual }` for IDENTITY_MISMATCH, else null. The client knows only instances. */
export function getIdentityMismatch(error, controller) {
    if (error.code !== ErrorCode.IDENTITY_MISMATCH) {
        return null;
    }
    const { expected, actual } = error.details;
    return { expected: { ...actual, ...controller.identity, ...expected }, actual };
}
