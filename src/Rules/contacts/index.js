import contact from "./contact.js";
import contactImport from "./contactImport.js";
import merge from "./merge.js";
import note from "./note.js";
import opening from "./opening.js";
import payment from "./payment.js";
import writeOff from "./writeOff.js";

export const documents = [payment, writeOff, note, opening, merge, contactImport];

export const rows = [contact];
