import { AppRegistry } from "react-native";
import App from "../src/App";

AppRegistry.registerComponent("ShopPOS", () => App);
AppRegistry.runApplication("ShopPOS", {
    rootTag: document.getElementById("root"),
    initialProps: { hasStarted: true },
});
