import staff from "./staff.js";

export const documents = [];

export const rows = [staff];
