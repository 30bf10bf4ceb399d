/**
 * An in-memory file system with the phone's weaknesses: a write truncates first, and a move deletes
 * its destination first. `failAfterSteps(n)` lets n such steps run and fails all later ones.
 */
export function createMemoryFileSystem(files = new Map()) {
    let remainingStepCount = Infinity;

    function runStep(step) {
        if (remainingStepCount <= 0) {
            throw new Error('No space left on device');
        }
        remainingStepCount -= 1;
        step();
    }

    return {
        files,

        failAfterSteps(stepCount) {
            remainingStepCount = stepCount;
        },

        async readText(path) {
            return files.get(path) ?? null;
        },

        async writeText(path, text) {
            runStep(() => files.set(path, text.slice(0, text.length / 2)));
            runStep(() => files.set(path, text));
        },

        async moveFile(sourcePath, destinationPath) {
            runStep(() => files.delete(destinationPath));
            runStep(() => {
                files.set(destinationPath, files.get(sourcePath));
                files.delete(sourcePath);
            });
        },

        async deleteFile(path) {
            runStep(() => files.delete(path));
        },

        async deleteDirectory(directory) {
            [...files.keys()]
                .filter((path) => path.startsWith(directory))
                .forEach((path) => runStep(() => files.delete(path)));
        },
    };
}
