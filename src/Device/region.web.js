import { guessRegion } from "./guessRegion";

export const deviceRegion = () => guessRegion(new Intl.DateTimeFormat().resolvedOptions());

export const defaultServerUrl = () => window.location.origin;
