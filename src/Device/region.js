import { serverUrl } from "../../app.json";
import { guessRegion } from "./guessRegion";

export const deviceRegion = () => guessRegion(new Intl.DateTimeFormat().resolvedOptions());

/** Whoever builds the app may name its server in app.json. Otherwise the user types it on Welcome. */
export const defaultServerUrl = () => serverUrl;
