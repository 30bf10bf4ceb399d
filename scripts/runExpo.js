import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

// Without these, the Expo CLI sends mDNS packets and tries downloads.
const OFFLINE_ENVIRONMENT = {
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
};

/** Runs the Expo CLI with `args` in `workingDirectory`, and throws when it fails. */
export function runExpo(args, workingDirectory = PROJECT_DIRECTORY) {
    execFileSync(
        process.execPath,
        [path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli'), ...args],
        {
            cwd: workingDirectory,
            env: { ...process.env, ...OFFLINE_ENVIRONMENT },
            stdio: ['ignore', 'ignore', 'inherit'],
        },
    );
}
