import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeViewFile } from '../services/controller/views/viewFile.js';
import { parseView } from '../services/controller/views/viewSchema.js';

const EXAMPLE_TEXT = readFileSync('dev/site/views/exhaust-fan.json', 'utf8');

let directory;

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'plenum-view-'));
});

afterEach(() => {
    rmSync(directory, { recursive: true });
});

function runPackView(source, outputName = 'plenum.view') {
    writeFileSync(join(directory, 'view.json'), source);
    const { status, stderr } = spawnSync(
        process.execPath,
        ['scripts/packView.js', 'view.json', outputName],
        {
            encoding: 'utf8',
            env: { ...process.env, INIT_CWD: directory },
        },
    );
    const outputPath = join(directory, outputName);
    return { status, stderr, output: existsSync(outputPath) ? readFileSync(outputPath) : null };
}

test('packs the documented example, also when saved with a BOM and CRLF', () => {
    const { output } = runPackView(`\uFEFF${EXAMPLE_TEXT.replaceAll('\n', '\r\n')}`);

    expect(decodeViewFile(output).view).toEqual(parseView(JSON.parse(EXAMPLE_TEXT)));
});

test('names the page and element of a misspelled field, and writes nothing', () => {
    expect(runPackView(EXAMPLE_TEXT.replace('"max"', '"maximum"'))).toEqual({
        status: 1,
        stderr: 'view.json: page "exhaust", element "speed", maximum: Unknown field\n',
        output: null,
    });
});

test('refuses a source that is not UTF-8', () => {
    expect(runPackView(Buffer.from(EXAMPLE_TEXT, 'latin1')).stderr).toContain('not UTF-8');
});

test('never replaces the source', () => {
    expect(runPackView(EXAMPLE_TEXT, 'view.json').output.toString()).toBe(EXAMPLE_TEXT);
});
