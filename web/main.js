import { startSpareWorker } from "../src/Device/browser/workers";
import { readSecret } from "../src/Device/keystore";
import iconUrl from "./icon.svg";

const ICONS_AFTER_MS = 1000;

const pause = () => new Promise(resolve => setTimeout(resolve));

// SQLite opens the shop on its own thread while the app's code runs on this one. It needs a word with
// this thread now and then, so the code runs in parts.
const start = async () => {
    startSpareWorker();
    // The keystore's first use is slow, so it is got over with meanwhile.
    readSecret("invite").catch(() => {});
    await import("../src/Config/i18n");
    await pause();
    await import("../src/Api/shop");
    await pause();
    await import("../src/stores/signIn");
    await pause();
    const { startApp } = await import("../src/stores/startUp");
    startApp();
    await pause();
    await import("./mount");
};

// A browser fetches and decodes these on the page's thread, so they wait until the app has started.
const linkIcons = () => {
    document.querySelector("link[rel=icon]").href = iconUrl;
    const manifest = { rel: "manifest", href: "/manifest.webmanifest" };
    document.head.append(Object.assign(document.createElement("link"), manifest));
};

if (window.canRunShop) {
    start().then(() => setTimeout(linkIcons, ICONS_AFTER_MS));
    const { serviceWorker } = navigator;
    if (import.meta.env.PROD && !serviceWorker?.controller)
        serviceWorker?.register("/serviceWorker.js");
}
