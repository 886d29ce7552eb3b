import { guessRegion } from "./guessRegion";

export const deviceRegion = () => guessRegion(new Intl.DateTimeFormat().resolvedOptions());

/** A phone has no server of its own: the user types the address on Welcome. */
export const defaultServerUrl = () => "";
