import close from "./close.js";
import staff from "./staff.js";

export const documents = [close];

export const rows = [staff];
