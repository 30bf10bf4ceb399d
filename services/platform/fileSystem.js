import { Directory, File, Paths } from 'expo-file-system';

function getFile(path) {
    return new File(Paths.document, path);
}

function deleteIfPresent(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/** Text files, by their path inside the app's document directory. */
export const fileSystem = {
    /** Resolves with null when the file does not exist. */
    async readText(path) {
        const file = getFile(path);
        // On iOS, text() throws for a file that an interrupted write cut inside a character.
        return file.exists ? new TextDecoder().decode(await file.bytes()) : null;
    },

    async writeText(path, text) {
        const file = getFile(path);
        file.create({ intermediates: true, overwrite: true });
        file.write(text);
    },

    /** Replaces the destination. Both platforms delete it first, so this is not atomic. */
    async moveFile(sourcePath, destinationPath) {
        await getFile(sourcePath).move(getFile(destinationPath), { overwrite: true });
    },

    async deleteFile(path) {
        deleteIfPresent(getFile(path));
    },

    async deleteDirectory(path) {
        deleteIfPresent(new Directory(Paths.document, path));
    },
};
