import "./src/Device/polyfills";
import { AppRegistry } from "react-native";
import { name } from "./app.json";
import App from "./src/App";
import { startUp } from "./src/Device/phone/startUp";

startUp();
AppRegistry.registerComponent(name, () => App);
