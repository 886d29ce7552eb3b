import { readTillPeriod } from "../../Database/counter/tillPeriod.js";
import { findDocument } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { worldOf } from "../../Database/world.js";
import { closeFigures } from "../../Rules/counter/drawer.js";
import { addDays } from "../../Rules/dates.js";
import { newId, reversalId } from "../../Rules/ids.js";
import { noneInForce } from "../../Rules/records/parts.js";
import { act, need, needHistory } from "../act.js";
import { reverse } from "../contacts/payments.js";
import { IS_REVERSED } from "../documents.js";
import { pagedSql, within } from "../paging.js";

/** A shortage stays on Home for the day of its close and so many more. */
const SHORTAGE_DAYS = 2;

/** Of the other types of flow, those who see no reports are shown only the sum of the cash. */
const COUNTER_TYPES = ["sales", "collections", "refunds", "voids"];

const isAtCounter = ({ type }) => COUNTER_TYPES.includes(type);

/**
 * What the next close would cover. Those who see no reports count first, so they get no `flows`,
 * and of the `cashRecords` only those of the counter.
 */
export const getTillPeriod = async shop => {
    need(shop, "sell");
    const now = { at: shop.now(), date: shop.today() };
    const period = await readTillPeriod(shop.db, shop, now);
    if (shop.can("seeReports")) return period;
    return { ...period, flows: null, cashRecords: period.cashRecords.filter(isAtCounter) };
};

/**
 * Closes this device's till with what was `counted`, of which `float` stays in the drawer. It also
 * takes `start`, `payOuts`, `elsewhere`, `untickedIds` and `note`: see Rules/counter/close.js.
 */
export const closeTill = (shop, input) => {
    const { id = newId(shop.now()), locationId, counted, note } = input;
    const float = input.float ?? 0;
    return act(
        shop,
        "closeTill",
        async ({ tx, change: { meta }, stamp, number }) => {
            needHistory(shop);
            const now = stamp();
            const period = await readTillPeriod(tx, shop, now);
            meta.lastClose = { id, at: now.at, float };
            return {
                ...now,
                ...closeFigures(period, input),
                ...{ number: number("Z"), locationId, counted, float, note },
            };
        },
        id,
    );
};

export const reverseClose = (shop, { id, reason }) =>
    reverse(shop, { targetId: id, reason, mistake: true });

/** A close with its `reversal`, and whether it `isLatest`. Cashiers get only their own till's. */
export const getClose = async (shop, id) => {
    const close = await findDocument(shop.db, id);
    if (close?.kind !== "close" || close.partial) return null;
    const reversal = await findDocument(shop.db, reversalId(id));
    if (shop.can("seeReports")) {
        return {
            ...close,
            reversal,
            isLatest: await noneInForce(worldOf(shop.db, shop), id, "close"),
        };
    }
    if (close.deviceId !== shop.books.meta.prefix) return null;
    const flows = close.flows
        .filter(flow => isAtCounter(flow) || flow.method === "cash")
        .map(flow => (isAtCounter(flow) ? flow : { ...flow, type: "other" }));
    return { ...close, flows, reversal };
};

const withReversed = stored => ({ ...bodyOf(stored), reversed: stored.reversed === 1 });

const closesWhere = sql => `SELECT body, ${IS_REVERSED} AS reversed FROM documents
    WHERE kind = 'close' AND ${sql} ORDER BY date DESC, at DESC`;

/** A page of `{ from, to, locationId }`'s closes on every device, newest first. */
export const listCloses = async (shop, options = {}) => {
    need(shop, "seeReports");
    const { sql, params } = within(shop, options);
    return pagedSql(shop.db, options, closesWhere(sql), params, withReversed);
};

/** The last few days' closes that were short, at all of the member's locations. */
export const listShortages = async shop => {
    need(shop, "seeReports");
    const { sql, params } = within(shop, { from: addDays(shop.today(), -SHORTAGE_DAYS) });
    const closes = (await shop.db.all(closesWhere(sql), params)).map(withReversed);
    return closes.filter(close => close.difference < 0 && !close.reversed);
};
