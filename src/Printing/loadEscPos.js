import * as escPos from "./escPos";

/** A phone's bundle runs a module only when it is first used. */
export const loadEscPos = async () => escPos;
