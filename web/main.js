import { startSpareWorker } from "../src/Device/browser/workers";

// SQLite starts on its own thread, and opens the shop while the screens' code runs on this one. It
// takes this thread to set that one going, so the screens wait for that.
const start = async () => {
    const running = startSpareWorker();
    const { startApp } = await import("../src/stores/startUp");
    startApp();
    await running;
    await import("./mount");
};

if (window.canRunShop) {
    start();
    if (import.meta.env.PROD) navigator.serviceWorker?.register("/serviceWorker.js");
}
