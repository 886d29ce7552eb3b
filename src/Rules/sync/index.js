import decision from "./decision.js";
import givenBack from "./givenBack.js";
import held from "./held.js";

export const documents = [held, decision, givenBack];

export const rows = [];
