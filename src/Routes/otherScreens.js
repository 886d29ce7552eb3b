// What Home can be drawn without.
export { default as Businesses } from "../Screens/signIn/Businesses";
export { SCREENS } from "./screens";
