import { DocumentScope } from '../storage/createStorage.js';
import { CREATED_SCREENS_DOCUMENT } from '../storage/documents.js';

function describeIdentity({ name, deviceInstance }) {
    return `${name ?? 'Unnamed'} (device ${deviceInstance})`;
}

/**
 * Binds a saved controller to the device that now answers at its address. The identity is saved
 * last, so an interruption never leaves the earlier device's data attached to the new one.
 */
export async function replaceDevice({ storage, auditLog, stores }, controller, identity) {
    const { id } = controller;
    await storage.updateDocument(
        CREATED_SCREENS_DOCUMENT,
        id,
        (createdScreens) => createdScreens && { ...createdScreens, needsReview: true },
    );
    if (controller.identity) {
        await auditLog.addEntry(id, {
            kind: 'deviceChange',
            targetName: describeIdentity(identity),
            detail: `Earlier entries are for ${describeIdentity(controller.identity)}.`,
            status: 'applied',
        });
    }
    await storage.deleteScope(DocumentScope.DEVICE, id);
    await stores.controllers.getState().recordConnection(id, {
        identity,
        deviceInstance: controller.deviceInstance === null ? null : identity.deviceInstance,
    });
}
