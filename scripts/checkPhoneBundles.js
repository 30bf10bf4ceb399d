// Exports the iOS and Android bundles, and checks from their source maps what they contain.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo.js';

const PLATFORMS = ['ios', 'android'];
const TOOLING_PATTERN = /^\/(dev|e2e|benchmarks|scripts)\/|^\/(?!node_modules\/).*\.test\.jsx?$/;

function listBundleSources(platform) {
    const directory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap(
            (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
        );
}

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo([
    'export',
    '--source-maps',
    ...bytecodeArgs,
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
]);

for (const platform of PLATFORMS) {
    const sources = listBundleSources(platform);
    // Also proves that the paths have the form that TOOLING_PATTERN expects.
    assert.ok(
        sources.includes('/services/controller/createControllerClient.js'),
        `The ${platform} bundle lacks the client`,
    );
    assert.deepEqual(
        sources.filter((source) => TOOLING_PATTERN.test(source)),
        [],
        `The ${platform} bundle contains tooling`,
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/, tests or other tooling`);
}
