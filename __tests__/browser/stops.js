import { EVERYONE } from "../support/items.js";

/** A button that opens a screen, and the stops that are made from there. */
export const stop = (roles, name, screen, ...stops) => ({ roles, name, screen, stops });
export const underMore = (...parts) => ({ ...stop(...parts), sheet: "More actions" });
/** A tab or a chip, which stays on its screen. */
export const choice = (kind, name, screen, ...stops) => ({
    ...stop(EVERYONE, name, screen, ...stops),
    kind,
});
