import { startSpareWorker } from "../src/Device/browser/workers";

if (window.canRunShop) {
    // SQLite starts on its own thread while the app's code loads on this one.
    startSpareWorker().then(() => import("./mount"));
    if (import.meta.env.PROD) navigator.serviceWorker?.register("/serviceWorker.js");
}
