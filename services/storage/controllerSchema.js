import { z } from 'zod';
import { MAX_INSTANCE } from '../../constants/bacnetObjects.js';
import { MAX_PORT, MAX_NETWORK_NUMBER } from '../../constants/bacnetProtocol.js';

export const MAX_NAME_LENGTH = 40;
const MAX_HOSTNAME_LENGTH = 253;
const MAX_MAC_LENGTH_BYTES = 7;
const HOSTNAME_LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9])?$/i;
// Resolvers read a host with a numeric last label as an address: 10.0.20 would become 10.0.0.20.
const NUMERIC_LABEL_PATTERN = /^(\d+|0x[0-9a-f]*)$/i;

function isValidHost(host) {
    const labels = host.split('.');
    if (NUMERIC_LABEL_PATTERN.test(labels[labels.length - 1])) {
        return z.ipv4().safeParse(host).success;
    }
    return (
        host.length <= MAX_HOSTNAME_LENGTH &&
        labels.every((label) => HOSTNAME_LABEL_PATTERN.test(label))
    );
}

function createIntegerSchema(min, max, error) {
    return z.int({ error }).min(min, { error }).max(max, { error });
}

const hostSchema = z
    .string()
    .refine(isValidHost, { error: 'Enter an IPv4 address, such as 10.0.0.20, or a hostname.' });
const portSchema = createIntegerSchema(1, MAX_PORT, `Enter a port from 1 to ${MAX_PORT}.`);
const MAC_ERROR = 'Enter a MAC address from 0 to 255, or bytes such as 0A:00:00:14:BA:C0.';

/** The fields that the user edits. Each message is shown beside its field. */
export const controllerFieldsSchema = z.object({
    name: z
        .string()
        .trim()
        .min(1, { error: 'Enter a name.' })
        .max(MAX_NAME_LENGTH, { error: `Use ${MAX_NAME_LENGTH} characters or fewer.` }),
    host: hostSchema,
    port: portSchema,
    deviceInstance: createIntegerSchema(
        0,
        MAX_INSTANCE,
        `Enter a device instance from 0 to ${MAX_INSTANCE}.`,
    )
        .nullable()
        .default(null),
    routedAddress: z
        .object({
            networkNumber: createIntegerSchema(
                1,
                MAX_NETWORK_NUMBER,
                `Enter a network number from 1 to ${MAX_NETWORK_NUMBER}.`,
            ),
            macAddress: z
                .array(createIntegerSchema(0, 255, MAC_ERROR), { error: MAC_ERROR })
                .min(1, { error: MAC_ERROR })
                .max(MAX_MAC_LENGTH_BYTES, { error: MAC_ERROR }),
        })
        .nullable()
        .default(null),
    bbmd: z.object({ host: hostSchema, port: portSchema }).nullable().default(null),
    isViewOnly: z.boolean().default(false),
    remembersUsername: z.boolean().default(false),
});

/** A saved controller. `lastConnectedAt` is in epoch milliseconds. */
export const controllerSchema = controllerFieldsSchema.extend({
    // The id names the controller's directory and its key in the secure store.
    id: z.string().regex(/^[\w-]+$/),
    identity: z
        .object({
            deviceInstance: z.int(),
            vendorId: z.int().nullable(),
            name: z.string().nullable(),
        })
        .nullable(),
    lastConnectedAt: z.number().nullable(),
    lastResult: z.enum(['ok', 'unreachable', 'authFailed', 'noViewFile']).nullable(),
});

/** Returns whether two controllers' fields select the same device on the network. */
export function isSameAddress(first, second) {
    const serializeAddress = ({ host, port, deviceInstance, routedAddress, bbmd }) =>
        JSON.stringify([host, port, deviceInstance, routedAddress, bbmd]);
    return serializeAddress(first) === serializeAddress(second);
}
