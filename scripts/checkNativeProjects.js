// Generates the native projects in a temporary directory, and checks what the stores will see.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo.js';

const EXPECTED_ANDROID_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'VIBRATE',
];
const REMOVED_ANDROID_PERMISSIONS = [
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IMAGES = [
    'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
    'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
    'ios/Plenum/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/Plenum/Images.xcassets/SplashScreenLogo.imageset/image.png',
];

const directory = mkdtempSync(path.join(tmpdir(), 'plenum-prebuild-'));
const readGeneratedFile = (relativePath) =>
    readFileSync(path.join(directory, relativePath), 'utf8');

function checkAndroidProject() {
    const tags = readGeneratedFile('android/app/src/main/AndroidManifest.xml').match(
        /<uses-permission [^>]*>/g,
    );
    const listPermissions = (isRemoved) =>
        tags
            .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
            .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1])
            .sort();
    assert.deepEqual(listPermissions(false), EXPECTED_ANDROID_PERMISSIONS);
    assert.deepEqual(listPermissions(true), REMOVED_ANDROID_PERMISSIONS);
    assert.match(
        readGeneratedFile('android/app/build.gradle'),
        /applicationId 'app\.plenum\.hvac'/,
    );
}

function checkIosProject() {
    const infoPlist = readGeneratedFile('ios/Plenum/Info.plist');
    const project = readGeneratedFile('ios/Plenum.xcodeproj/project.pbxproj');
    assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
    assert.match(infoPlist, /NSLocalNetworkUsageDescription<\/key>\s*<string>Plenum uses/);
    assert.match(
        readGeneratedFile('ios/Plenum/Plenum.entitlements'),
        /networking\.multicast<\/key>\s*<true\/>/,
    );
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.plenum\.hvac/);
    assert.match(project, /TARGETED_DEVICE_FAMILY = "1,2"/);
}

try {
    for (const name of ['app.json', 'package.json', 'assets']) {
        cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], directory);

    checkAndroidProject();
    checkIosProject();
    assert.deepEqual(
        EXPECTED_IMAGES.filter((image) => !existsSync(path.join(directory, image))),
        [],
    );
    console.log('The native projects have the expected identifiers, permissions and images');
} finally {
    rmSync(directory, { recursive: true });
}
