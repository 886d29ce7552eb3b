import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const UNWANTED = [
    // Each window draws these parts of the browser itself in processes that cost more than the app does.
    "InitialWebUI",
    "PreloadTopChromeWebUI",
    "WebUIOmniboxAimPopup",
    "WebUIOmniboxFullPopup",
    "WebUIOmniboxPopup",
    // Chromium reads only the last `--disable-features`, so those of Playwright's that matter here stand again.
    "AimEnabled",
    "AvoidUnnecessaryBeforeUnloadCheckSync",
    "DestroyProfileOnBrowserClose",
    "HttpsFirstBalancedModeAutoEnable",
    "HttpsUpgrades",
    "LensOverlay",
    "MediaRouter",
    "NetworkTimeServiceQuerying",
    "OptimizationHints",
    "PaintHolding",
    "ThirdPartyStoragePartitioning",
];

/** CHROMIUM, or the first Chromium on PATH, or undefined. */
export const chromiumPath = () =>
    process.env.CHROMIUM ??
    process.env.PATH.split(path.delimiter)
        .flatMap(folder => NAMES.map(name => path.join(folder, name)))
        .find(file => existsSync(file));

/** Playwright's launch options, with more of Chromium's `args`. */
export const launchOptions = (args = []) => ({
    executablePath: chromiumPath(),
    args: ["--disable-gpu", "--disable-quic", `--disable-features=${UNWANTED}`, ...args],
});
