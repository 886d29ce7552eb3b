import adjust from "./adjust.js";
import convert from "./convert.js";
import count from "./count.js";
import transfer from "./transfer.js";

export const documents = [adjust, transfer, convert, count];

export const rows = [];
