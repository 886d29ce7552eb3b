import { startSpareWorker } from "../src/Device/browser/workers";

const pause = () => new Promise(resolve => setTimeout(resolve));

// SQLite opens the shop on its own thread while the app's code runs on this one. It needs a word with
// this thread now and then, so the code runs in parts.
const start = async () => {
    startSpareWorker();
    await import("../src/stores/signIn");
    await pause();
    const { startApp } = await import("../src/stores/startUp");
    startApp();
    await pause();
    await import("./mount");
};

if (window.canRunShop) {
    start();
    if (import.meta.env.PROD) navigator.serviceWorker?.register("/serviceWorker.js");
}
