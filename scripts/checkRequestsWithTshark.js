// Has Wireshark's dissector, which shares no code with Plenum, decode each kind of request that the
// client sends, and compares the field values. The requests never leave the process.
import { captureRequests } from '../e2e/protocol/tshark/captureRequests.js';
import { decodeWithTshark } from '../e2e/protocol/tshark/decodeWithTshark.js';
import {
    CAPTURE_TIME_MS,
    FEATURE_REQUEST_CASES,
} from '../e2e/protocol/tshark/featureRequestCases.js';
import { REQUEST_CASES } from '../e2e/protocol/tshark/requestCases.js';

const DECODING_PROBLEM_PATTERN = /Malformed|Expert Info/;

function formatLines(lines) {
    return `\n${lines.join('\n')}\n`;
}

function listProblems({ expected }, frames) {
    const decodings = frames.map(formatLines);
    const missingFields = expected
        .map(formatLines)
        .filter((fields) => !decodings.some((decoding) => decoding.includes(fields)));
    return [
        ...decodings
            .filter((decoding) => DECODING_PROBLEM_PATTERN.test(decoding))
            .map((decoding) => `tshark flags this request:${decoding}`),
        ...missingFields.map((fields) => `No request has these fields:${fields}`),
    ];
}

process.env.TZ = 'UTC';
Date.now = () => CAPTURE_TIME_MS;

const cases = [...REQUEST_CASES, ...FEATURE_REQUEST_CASES];
const captures = [];
for (const requestCase of cases) {
    captures.push(await captureRequests(requestCase));
}
const remainingFrames = decodeWithTshark(captures.flat());

cases.forEach((requestCase, index) => {
    const frames = remainingFrames.splice(0, captures[index].length);
    const problems = listProblems(requestCase, frames);
    console.log(`${problems.length === 0 ? 'ok' : 'FAILED'}: ${requestCase.name}`);
    if (problems.length > 0) {
        console.error(...problems, '\nThe requests were:', ...frames.map(formatLines));
        process.exitCode = 1;
    }
});
