import { BACNET_PORT } from '../../constants/bacnetProtocol.js';
import { controllerFieldsSchema } from '../../services/storage/controllerSchema.js';
import { formatHostAndPort, formatMacAddress } from '../../utils/addresses.js';

const endpointSchema = controllerFieldsSchema.pick({ host: true, port: true });

/** Removes spaces, and maps full-width digits and punctuation to ASCII. */
function cleanText(text) {
    return text.normalize('NFKC').trim().toLowerCase();
}

/** Returns null for an empty field, and NaN, which the schema reports, for other non-integers. */
function parseInteger(text) {
    const digits = cleanText(text).replace(/(\d)[\s,.](?=\d{3}(\D|$))/g, '$1');
    if (digits === '') {
        return null;
    }
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A keypad with a decimal comma types "10,0,0,20", and panels show "010.000.000.020". */
function parseHost(text) {
    const host = cleanText(text).replace(/\.$/, '');
    const octets = host.split(/\s*[.,]\s*/);
    const isIpAddress = octets.length === 4 && octets.every((octet) => /^\d{1,3}$/.test(octet));
    return isIpAddress ? octets.map(Number).join('.') : host;
}

/** Splits "host" or "host:port". `port` is null when the text has none. */
function splitEndpoint(text) {
    const [hostText, ...portTexts] = cleanText(text).split(':');
    return { host: parseHost(hostText), port: parseInteger(portTexts.join(':')) };
}

/** Accepts a decimal MS/TP address ("12") or hexadecimal bytes ("0x0C", "0A:00:00:14:BA:C0"). */
function parseMacAddress(text) {
    const macText = cleanText(text);
    if (/^\d{1,3}$/.test(macText)) {
        return [Number(macText)];
    }
    const isHex = /^0x|[a-f:\s-]/.test(macText) || macText.length === 12;
    const hexDigits = macText.replace(/^0x|[:\s-]/g, '');
    if (!isHex || !/^([0-9a-f]{2})+$/.test(hexDigits)) {
        return [];
    }
    return hexDigits.match(/../g).map((byte) => parseInt(byte, 16));
}

function parseOptionalEndpoint(text) {
    if (cleanText(text) === '') {
        return null;
    }
    const { host, port } = splitEndpoint(text);
    return { host, port: port ?? BACNET_PORT };
}

/** Parses an optional "host" or "host:port". Returns `{ endpoint }` or `{ error }`. */
export function parseEndpoint(text) {
    const { data, error } = endpointSchema.nullable().safeParse(parseOptionalEndpoint(text));
    return error ? { error: error.issues[0].message } : { endpoint: data };
}

/** Returns the text of each field, for a saved controller, a discovered device or a new one. */
export function createFormValues(controller = {}) {
    const { routedAddress, bbmd } = controller;
    return {
        name: controller.name ?? '',
        host: controller.host ?? '',
        port: String(controller.port ?? BACNET_PORT),
        deviceInstance: String(controller.deviceInstance ?? ''),
        networkNumber: String(routedAddress?.networkNumber ?? ''),
        macAddress: routedAddress ? formatMacAddress(routedAddress.macAddress) : '',
        bbmd: bbmd ? formatHostAndPort(bbmd) : '',
        remembersUsername: controller.remembersUsername ?? false,
        isViewOnly: controller.isViewOnly ?? false,
    };
}

/**
 * @returns {{fields: object} | {errors: Object<string, string>}} The controller's fields, or a
 *     message for each form value that is not valid.
 */
export function parseFormValues(values) {
    const { host, port: addressPort } = splitEndpoint(values.host);
    const fieldPort = parseInteger(values.port) ?? BACNET_PORT;
    const isRouted = cleanText(values.networkNumber + values.macAddress) !== '';
    const { data, error } = controllerFieldsSchema.safeParse({
        ...values,
        name: values.name.replace(/\s+/g, ' '),
        host,
        port: addressPort ?? fieldPort,
        deviceInstance: parseInteger(values.deviceInstance),
        routedAddress: isRouted
            ? {
                  networkNumber: parseInteger(values.networkNumber),
                  macAddress: parseMacAddress(values.macAddress),
              }
            : null,
        bbmd: parseOptionalEndpoint(values.bbmd),
    });

    const errors = {};
    for (const { path, message } of error?.issues ?? []) {
        const field = path[0] === 'routedAddress' ? path[1] : path[0];
        errors[field === 'port' && addressPort !== null ? 'host' : field] ??= message;
    }
    if (data && ![BACNET_PORT, data.port].includes(fieldPort)) {
        errors.port = `The address says port ${addressPort}. Remove one of the two.`;
    }
    return Object.keys(errors).length > 0 ? { errors } : { fields: data };
}
