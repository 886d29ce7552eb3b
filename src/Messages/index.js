import common from "./common.js";
import contacts from "./contacts.js";
import counter from "./counter.js";
import importing from "./importing.js";
import money from "./money.js";
import products from "./products.js";
import purchasing from "./purchasing.js";
import selling from "./selling.js";
import signIn from "./signIn.js";
import stock from "./stock.js";
import sync from "./sync.js";

// Each area lists its refusals by the HTTP status that they go with.
const groups = [
    common,
    contacts,
    counter,
    importing,
    money,
    products,
    purchasing,
    selling,
    signIn,
    stock,
    sync,
].flatMap(Object.entries);

/** Every refusal, in English. The server sends these words; the app translates them by code. */
export const messages = Object.assign({}, ...groups.map(([, texts]) => texts));

export const statuses = Object.fromEntries(
    groups.flatMap(([status, texts]) => Object.keys(texts).map(code => [code, Number(status)])),
);
