import moment from "moment";
import {
    amountText,
    formatMoney,
    formatQuantity,
    parseAmount,
    parseQuantity,
    parseRate,
    quantityText,
} from "../Rules/numbers.js";
import { formatPhone } from "../Rules/contacts/phones.js";
import { inZone } from "../Rules/timeZones.js";
import { translate } from "./i18n.js";
import { madeOnce } from "../madeOnce.js";
import { methodName } from "./options.js";

const DATE = "D MMM YYYY";

const date = madeOnce(day => (day ? moment.utc(day).format(DATE) : ""));

const balanceWords = (amount, kind) => {
    if (amount === 0) return { key: "settled", tone: "muted" };
    if (amount < 0) return { key: "inCredit", tone: "green" };
    return kind === "supplier"
        ? { key: "youOwe", tone: "orange" }
        : { key: "owesYou", tone: "red" };
};

/** How one business's figures are written and read on one device. */
export const formatFor = ({ currency, country, timeZone, methods }, locale) => {
    const options = { currency, locale };
    const money = minor => formatMoney(minor, options);
    return {
        money,
        date,
        get symbol() {
            return money(0).replace(/[\p{Nd}\s\u200e\u200f]+(?:[.,\u066b]\p{Nd}+)?/gu, "");
        },
        quantity: (thousandths, unit) =>
            [formatQuantity(thousandths, options), unit].filter(Boolean).join(" "),
        count: whole => formatQuantity(whole * 1000, options),
        percent: rate => `${formatQuantity(rate, options)}%`,
        time: at => inZone(at, timeZone).format("HH:mm"),
        dateTime: at => inZone(at, timeZone).format(`${DATE}, HH:mm`),
        ago: at => moment(Math.min(at, Date.now())).fromNow(),
        period: ({ from, to }) => {
            if (!from) return translate("range.all");
            return from === to
                ? date(from)
                : translate("range.span", { from: date(from), to: date(to) });
        },
        method: madeOnce(id => methodName({ methods }, id)),
        phone: phone => (phone ? formatPhone(phone, country) : ""),
        /** A balance in words, never as a bare sign. */
        balance: (minor, kind) => {
            const { key, tone } = balanceWords(minor, kind);
            const words = translate(`balance.${key}`);
            const amount = money(Math.abs(minor));
            return {
                words,
                amount,
                tone,
                text: minor === 0 ? words : translate("balance.sentence", { words, amount }),
            };
        },
        amountText: minor => amountText(minor, options),
        quantityText: thousandths => quantityText(thousandths, options),
        parseAmount: text => parseAmount(text, options),
        parseQuantity: text => parseQuantity(text, options),
        parseRate: text => parseRate(text, options),
    };
};
