import { z } from 'zod';

import { createMemoryFileSystem } from '../../dev/adapters/createMemoryFileSystem.js';
import { createStorage, DocumentScope } from './createStorage.js';

const NAMES = {
    name: 'names',
    scope: DocumentScope.APP,
    schemaVersion: 1,
    schema: z.array(z.string()),
    defaultValue: [],
};
const STEP_COUNTS = [0, 1, 2, 3];

function openStorage(fileSystem = createMemoryFileSystem()) {
    const onInvalidDocument = jest.fn();
    const storage = createStorage({ fileSystem, onInvalidDocument });
    return {
        fileSystem,
        storage,
        onInvalidDocument,
        readNames: () => storage.readDocument(NAMES),
        addName: (name) => storage.updateDocument(NAMES, null, (names) => [...names, name]),
        restart: () => openStorage(createMemoryFileSystem(new Map(fileSystem.files))),
    };
}

test('reads the default when nothing was saved', async () => {
    expect(await openStorage().readNames()).toEqual([]);
});

test('applies concurrent saves in call order', async () => {
    const { addName, restart } = openStorage();
    await Promise.all(['a', 'b', 'c'].map(addName));
    expect(await restart().readNames()).toEqual(['a', 'b', 'c']);
});

test.each(STEP_COUNTS)('a save interrupted after %i steps loses no saved data', async (count) => {
    const { addName, fileSystem, restart } = openStorage();
    await addName('a');
    fileSystem.failAfterSteps(count);
    await expect(addName('b')).rejects.toMatchObject({ code: 'storageFailed' });
    expect(await restart().readNames()).toContain('a');
});

test.each(STEP_COUNTS)('a retry interrupted after %i steps loses none either', async (count) => {
    const { addName, fileSystem, restart } = openStorage();
    await addName('a');
    fileSystem.failAfterSteps(3);
    await expect(addName('b')).rejects.toThrow();
    fileSystem.failAfterSteps(count);
    await expect(addName('c')).rejects.toThrow();
    expect(await restart().readNames()).toContain('a');
});

test('a failed save leaves the value unchanged', async () => {
    const { addName, fileSystem, readNames } = openStorage();
    await addName('a');
    fileSystem.failAfterSteps(3);
    await expect(addName('b')).rejects.toThrow();
    expect(await readNames()).toEqual(['a']);
});

test('refuses to save a value that its schema rejects', async () => {
    const { addName, fileSystem } = openStorage();
    await expect(addName(7)).rejects.toMatchObject({ code: 'storageFailed' });
    expect(fileSystem.files.size).toBe(0);
});

test.each([
    ['malformed', '{"schemaVersion":1,"da'],
    ['invalid', '{"schemaVersion":1,"data":[7]}'],
    ['newer', '{"schemaVersion":2,"data":["a"]}'],
])('quarantines a %s document, and reports it', async (_, text) => {
    const { addName, fileSystem, onInvalidDocument } = openStorage();
    fileSystem.files.set('names.json', text);
    await addName('b');
    expect([...fileSystem.files.values()]).toContain(text);
    expect(onInvalidDocument.mock.calls).toMatchObject([[{ details: { documentName: 'names' } }]]);
});

test('does not overwrite a document that it could not read', async () => {
    const first = openStorage();
    await first.addName('a');
    const { addName, fileSystem, readNames } = first.restart();
    jest.spyOn(fileSystem, 'readText').mockRejectedValueOnce(new Error('Device is locked'));
    await expect(addName('b')).rejects.toMatchObject({ code: 'storageFailed' });
    expect(await readNames()).toEqual(['a']);
});

test('deleting a scope leaves other controllers and the wider scope', async () => {
    const { storage, fileSystem } = openStorage();
    for (const scope of [DocumentScope.CONTROLLER, DocumentScope.DEVICE]) {
        for (const controllerId of ['1', '10']) {
            await storage.updateDocument({ ...NAMES, scope }, controllerId, () => ['a']);
        }
    }
    await storage.deleteScope(DocumentScope.DEVICE, '1');
    expect([...fileSystem.files.keys()].sort()).toEqual([
        'controllers/1/names.json',
        'controllers/10/device/names.json',
        'controllers/10/names.json',
    ]);
});
