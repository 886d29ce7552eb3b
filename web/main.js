import { startSpareWorker } from "../src/Device/browser/workers";

// SQLite starts on its own thread while the app's code loads on this one.
startSpareWorker();
import("./mount");

// Browsers offer service workers on HTTPS and localhost only.
if (import.meta.env.PROD) navigator.serviceWorker?.register("/serviceWorker.js");
