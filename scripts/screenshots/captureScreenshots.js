// Usage: captureScreenshots.js [feature[/scene-prefix] ...] [--sizes small,phone,portrait,landscape]
// A module in scenes/ exports `scenes`: [{ name, options, run(app) }]. `app` is from openPreview.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchBrowser } from '../../e2e/browser/launchBrowser.js';
import { openPreview, VIEWPORTS } from '../../e2e/browser/openPreview.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

async function listScenes(selectors) {
    const scenes = [];
    for (const fileName of readdirSync(path.join(import.meta.dirname, 'scenes'))) {
        const feature = path.basename(fileName, '.js');
        const featureModule = await import(`./scenes/${fileName}`);
        scenes.push(
            ...featureModule.scenes.map((scene) => ({ ...scene, id: `${feature}/${scene.name}` })),
        );
    }
    return scenes.filter(
        ({ id }) => selectors.length === 0 || selectors.some((selector) => id.startsWith(selector)),
    );
}

async function captureScene(browser, scene, sizeName) {
    const app = await openPreview(browser, {
        viewport: VIEWPORTS[sizeName],
        options: scene.options,
        deviceScaleFactor: 1.5,
    });
    try {
        await scene.run?.(app);
        await app.waitForTransition();
    } catch (error) {
        app.consoleProblems.push(error.message);
    }
    await app.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, sizeName, `${scene.id.replace('/', '-')}.png`),
    });
    await app.page.close();
    return app.consoleProblems;
}

const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { sizes: { type: 'string', default: Object.keys(VIEWPORTS).join(',') } },
});
const browser = await launchBrowser();
for (const scene of await listScenes(positionals)) {
    const problemLists = await Promise.all(
        values.sizes.split(',').map((sizeName) => captureScene(browser, scene, sizeName)),
    );
    const problems = new Set(problemLists.flat());
    console.log(
        problems.size === 0
            ? `ok     ${scene.id}`
            : `FAILED ${scene.id}\n${[...problems].join('\n')}`,
    );
    if (problems.size > 0) {
        process.exitCode = 1;
    }
}
await browser.close();
