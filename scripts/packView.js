/** Validates a JSON view and writes the file that an integrator uploads. See docs/view-file.md. */
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import {
    encodeViewFile,
    parseViewJson,
    VIEW_FILE_NAME,
} from '../services/controller/views/viewFile.js';
import {
    createViewError,
    describeLocation,
    MAX_VIEW_BYTES,
    parseView,
} from '../services/controller/views/viewSchema.js';

const USAGE = `Usage: npm run view:pack -- <view.json> [output file, default ${VIEW_FILE_NAME}]`;
/** Indentation makes a source file several times larger than the packed view. */
const MAX_SOURCE_BYTES = 8 * MAX_VIEW_BYTES;
/** Fields of a cached view, which a source file may keep and the packed file does not need. */
const CACHE_FIELD_NAMES = ['controllerId', 'checksum', 'loadedAt'];

function readSourceText(inputPath) {
    const { size } = statSync(inputPath);
    if (size > MAX_SOURCE_BYTES) {
        throw createViewError([`The file is ${size} bytes; the limit is ${MAX_SOURCE_BYTES}`]);
    }
    const bytes = readFileSync(inputPath);
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (error) {
        throw createViewError(['The file is not UTF-8. Save it with UTF-8 encoding.'], error);
    }
}

/** Lists the paths of the fields that validation dropped from `source`. */
function listUnknownPaths(source, parsed, path = []) {
    if (source === null || typeof source !== 'object') {
        return [];
    }
    const entries = Array.isArray(source) ? [...source.entries()] : Object.entries(source);
    return entries.flatMap(([key, value]) =>
        Object.hasOwn(parsed, key)
            ? listUnknownPaths(value, parsed[key], [...path, key])
            : [[...path, key]],
    );
}

function packView(inputPath, outputPath) {
    const source = parseViewJson(readSourceText(inputPath));
    const view = parseView(source);
    // The app ignores unknown fields. Here they are errors, as a misspelled `max` would lose a limit.
    const problems = listUnknownPaths(source, view)
        .filter(([fieldName]) => !CACHE_FIELD_NAMES.includes(fieldName))
        .map((path) => `${describeLocation(source, path)}: Unknown field`);
    if (problems.length > 0) {
        throw createViewError(problems);
    }
    const bytes = encodeViewFile(view);
    writeFileSync(outputPath, bytes);
    const elementCount = view.pages.flatMap(({ elements }) => elements).length;
    console.log(
        `Wrote ${outputPath} (pages: ${view.pages.length}, elements: ${elementCount}, bytes: ${bytes.length})`,
    );
}

const [inputName, outputName = VIEW_FILE_NAME, ...extraArguments] = process.argv.slice(2);
if (!inputName || inputName.startsWith('-') || extraArguments.length > 0) {
    console.error(USAGE);
    process.exit(2);
}

// npm runs a script in the project root; INIT_CWD is the directory that the user typed it in.
const [inputPath, outputPath] = [inputName, outputName].map((name) =>
    resolve(process.env.INIT_CWD ?? '', name),
);
try {
    if (inputPath === outputPath) {
        throw new Error('The output file would replace the source. Choose another name.');
    }
    packView(inputPath, outputPath);
} catch (error) {
    for (const problem of error.details?.problems ?? [error.message]) {
        console.error(`${inputName}: ${problem}`);
    }
    process.exitCode = 1;
}
