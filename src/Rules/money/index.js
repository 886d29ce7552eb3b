import expense from "./expense.js";

export const documents = [];

export const rows = [expense];
