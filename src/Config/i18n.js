import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { messages as refusals } from "../Messages/index.js";
import { madeOnce } from "../madeOnce.js";
import account from "./strings/account.js";
import activity from "./strings/activity.js";
import common from "./strings/common.js";
import contacts from "./strings/contacts.js";
import counter from "./strings/counter.js";
import home from "./strings/home.js";
import importing from "./strings/importing.js";
import money from "./strings/money.js";
import paper from "./strings/paper.js";
import products from "./strings/products.js";
import purchasing from "./strings/purchasing.js";
import receipts from "./strings/receipts.js";
import reports from "./strings/reports.js";
import selling from "./strings/selling.js";
import settings from "./strings/settings.js";
import stock from "./strings/stock.js";
import sync from "./strings/sync.js";
import team from "./strings/team.js";

i18next.use(initReactI18next).init({
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    defaultNS: "common",
    fallbackNS: "common",
    // React Native draws text as text. Whatever builds HTML escapes it there.
    interpolation: { escapeValue: false },
    resources: {
        en: {
            account,
            activity,
            common,
            contacts,
            counter,
            home,
            importing,
            money,
            paper,
            products,
            purchasing,
            refusals,
            reports,
            selling: { ...selling, ...receipts },
            settings: { ...settings, ...sync },
            stock,
            sync,
            team,
        },
    },
});

/**
 * A namespace's `t`, for the parts that are drawn while someone waits: the till, the receipt, Home and
 * a contact. `useTranslation` sets up a subscription in each of them, and looks every word up anew.
 */
export const wordsIn = (namespace, keyPrefix) => {
    const t = i18next.getFixedT(null, namespace, keyPrefix);
    const plain = madeOnce(t);
    return (key, values) => (values ? t(key, values) : plain(key));
};

/** The same for the common words, and for a key that names its namespace. */
export const translate = wordsIn("common");

export default i18next;
