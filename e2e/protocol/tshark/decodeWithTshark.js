import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Follows the last field of each frame, so that a case can rule out further fields. */
export const END_OF_FRAME = '(end)';

/** Little-endian pcap 2.4 with the link type USER0, which tshark is told holds BVLC messages. */
const PCAP_HEADER = Buffer.from('d4c3b2a1020004000000000000000000ffff000093000000', 'hex');
const USER_LINK_TYPE = 'uat:user_dlts:"User 0 (DLT=147)","bvlc","0","","0",""';
/** Lines that describe a tag's encoding or repeat a part of the line before, and the invoke ID. */
const DETAIL_LINE_PATTERN =
    /^([{}]\[|Tag Class|Context Tag|Application Tag|Named Tag|Length Value|Extended Length|Object Type:|Instance Number|Invoke ID|$)/;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function encodePcapRecord(payload) {
    const header = Buffer.alloc(16);
    header.writeUInt32LE(payload.length, 8);
    header.writeUInt32LE(payload.length, 12);
    return Buffer.concat([header, payload]);
}

/** Removes the indentation, and the picture of bits before a bit field. */
function normalizeLine(line) {
    return line.trim().replace(/^[.01 ]+ = /, '');
}

function listFieldLines(frame) {
    const lines = frame
        .split('\n')
        .map(normalizeLine)
        .filter((line) => !DETAIL_LINE_PATTERN.test(line));
    return [...lines.filter((line, index) => line !== lines[index - 1]), END_OF_FRAME];
}

/** Has tshark decode UDP payloads from a file. Returns the field lines of each. */
export function decodeWithTshark(payloads) {
    const directory = mkdtempSync(join(tmpdir(), 'plenum-tshark-'));
    try {
        const path = join(directory, 'requests.pcap');
        writeFileSync(path, Buffer.concat([PCAP_HEADER, ...payloads.map(encodePcapRecord)]));
        const output = execFileSync('tshark', ['-n', '-V', '-o', USER_LINK_TYPE, '-r', path], {
            encoding: 'utf8',
            maxBuffer: MAX_OUTPUT_BYTES,
            stdio: 'pipe',
        });
        return output
            .split(/^Frame \d+:/m)
            .slice(1)
            .map(listFieldLines);
    } finally {
        rmSync(directory, { recursive: true });
    }
}
