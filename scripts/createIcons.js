// Draws the app icon, the adaptive icon and the splash image into assets/.
import path from 'node:path';

import { LOGO_PATH, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX } from '../constants/logo.js';
import { colors, gradients } from '../constants/theme.js';
import { launchBrowser } from '../e2e/browser/launchBrowser.js';

const SIZE_PX = 1024;
const BRAND_GRADIENT = `linear-gradient(135deg, ${gradients.brand.join(', ')})`;
const IMAGES = {
    icon: { background: BRAND_GRADIENT, logoPercent: 62 },
    'adaptive-icon-background': { background: BRAND_GRADIENT, logoPercent: 0 },
    'adaptive-icon-foreground': { background: 'none', logoPercent: 44 },
    'splash-icon': { background: BRAND_GRADIENT, logoPercent: 54, radiusPercent: 50 },
};

function createHtml({ background, logoPercent, radiusPercent = 0 }) {
    return `<body style="margin: 0">
        <div style="height: 100vh; display: grid; place-items: center; background: ${background}; border-radius: ${radiusPercent}%">
            <svg width="${logoPercent}%" viewBox="${LOGO_VIEW_BOX}" fill="none" stroke-linecap="round">
                <path d="${LOGO_PATH}" stroke="${colors.textOnAccent}" stroke-width="${LOGO_STROKE_WIDTH}" />
            </svg>
        </div>
    </body>`;
}

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [name, image] of Object.entries(IMAGES)) {
    await page.setContent(createHtml(image));
    await page.screenshot({
        path: path.join(import.meta.dirname, `../assets/${name}.png`),
        omitBackground: true,
    });
}
await browser.close();
