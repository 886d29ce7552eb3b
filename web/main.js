import { AppRegistry } from "react-native";
import App from "../src/App";

AppRegistry.registerComponent("ShopPOS", () => App);
AppRegistry.runApplication("ShopPOS", { rootTag: document.getElementById("root") });

// Browsers offer service workers on HTTPS and localhost only.
if (import.meta.env.PROD) navigator.serviceWorker?.register("/serviceWorker.js");
