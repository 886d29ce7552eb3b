import { serverUrl } from "../../app.json";

/** Whoever builds the app may name its server in app.json. Otherwise the user types it on Welcome. */
export const defaultServerUrl = () => serverUrl;
