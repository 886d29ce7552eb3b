import adjust from "./adjust.js";
import convert from "./convert.js";
import costPrice from "./costPrice.js";
import count from "./count.js";
import restatement from "./restatement.js";
import transfer from "./transfer.js";

export const documents = [adjust, transfer, convert, count, costPrice, restatement];

export const rows = [];
