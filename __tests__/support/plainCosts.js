// Stock and its cost worked out the slow way, from the documents' own lines, with none of the app's
// rules. It ignores the values that transfers and returns record, and uses the true ones.

export const divide = (a, b) => Math.sign(a) * Math.floor((Math.abs(a) * 2 + b) / (b * 2)) || 0;
export const total = (items, valueOf) => items.reduce((all, item) => all + valueOf(item), 0);
export const amountAt = (line, price) =>
    line.amount ?? divide(line.qty * price, line.pack?.size ?? 1000);

/** What each line of a supplier's bill or credit costs, with its share of all but a tax that is claimed. */
const valuesOf = doc => {
    const amounts = doc.lines.map(line => amountAt(line, line.unitCost));
    const whole = total(amounts, Number);
    const extra = doc.total - whole - (doc.taxClaimed ? doc.tax : 0);
    const upTo = n => (whole ? divide(extra * total(amounts.slice(0, n), Number), whole) : 0);
    return amounts.map((amount, n) => amount + upTo(n + 1) - upTo(n));
};

const openShelves = () => {
    const shelves = new Map();
    const prices = new Map();
    const log = [];
    const note = (doc, shelf, figures) =>
        log.push({ date: doc.date, locationId: shelf.locationId, id: shelf.id, ...figures });
    const worth = (shelf, qty) => {
        const [value, per] = shelf.unit ?? prices.get(shelf.id) ?? [0, 1];
        return divide(value * qty, per);
    };
    const change = (doc, shelf, qty, value) => {
        const after = { qty: shelf.qty + qty, value: shelf.value + value };
        const stranded = after.qty * after.value > 0 ? 0 : after.value;
        note(doc, shelf, { qty, value: value - stranded, cost: stranded });
        Object.assign(shelf, after, { value: after.value - stranded });
        if (shelf.qty > 0) shelf.unit = [shelf.value, shelf.qty];
    };
    return {
        ...{ prices, log, note, worth, change },
        at(locationId, id) {
            const name = `${locationId} ${id}`;
            const empty = { locationId, id, qty: 0, value: 0, uncosted: 0 };
            return shelves.get(name) ?? shelves.set(name, empty).get(name);
        },
        take(doc, shelf, qty, value = worth(shelf, qty)) {
            change(doc, shelf, -qty, -value);
            return value;
        },
        add(doc, shelf, qty, given) {
            const value = given ?? worth(shelf, qty);
            const missing = Math.max(0, Math.min(qty, -shelf.qty));
            const part = amount => (missing ? divide(amount * missing, -shelf.qty) : 0);
            const cost = divide(value * missing, qty) + part(shelf.value);
            shelf.uncosted -= part(shelf.uncosted);
            if (given !== undefined) shelf.unit = [value, qty];
            note(doc, shelf, { cost });
            change(doc, shelf, qty, value - cost);
            return value;
        },
    };
};

/** A list of `{ date, locationId, id }`, each with some of `qty`, `value`, `cost`, `loss` and `gain`. */
export const plainCosts = docs => {
    const { prices, log, note, worth, change, at, take, add } = openShelves();
    const undone = new Set(docs.map(doc => doc.reverses));
    const soldLines = new Map();

    const correct = (doc, shelf, qty) => {
        if (qty <= 0) return note(doc, shelf, { loss: take(doc, shelf, -qty) });
        const outside = shelf.entered ? Math.max(0, Math.min(qty, -shelf.qty)) : qty;
        const value = add(doc, shelf, qty);
        return note(doc, shelf, { gain: value - divide(value * outside, qty) });
    };
    const comeBack = (sold, qty) => {
        const kept = () => divide(sold.cost * sold.kept, sold.qty);
        const before = kept();
        sold.kept -= qty;
        return sold.beyond ? undefined : before - kept();
    };

    const LINES = {
        sale(doc, shelf, { qty, untracked }, n) {
            const beyond = untracked ? 0 : qty - Math.max(0, Math.min(qty, shelf.qty));
            if (worth(shelf, 1e9) === 0) shelf.uncosted += beyond;
            const cost = untracked ? worth(shelf, qty) : take(doc, shelf, qty);
            soldLines.set(`${doc.id} ${n}`, { shelf, qty, kept: qty, cost, beyond });
            if (!undone.has(doc.id)) note(doc, shelf, { cost });
        },
        void(doc, shelf, { qty, untracked }, n) {
            const sold = soldLines.get(`${doc.reverses} ${n}`);
            if (untracked) return;
            note(doc, shelf, { cost: sold.cost - add(doc, shelf, qty, comeBack(sold, qty)) });
        },
        return(doc, shelf, { line, qty, untracked }) {
            const sold = soldLines.get(`${doc.saleId} ${line}`);
            const value =
                comeBack(sold, qty) ?? (sold.shelf === shelf ? undefined : worth(sold.shelf, qty));
            if (doc.restock)
                note(doc, shelf, { cost: -(untracked ? value : add(doc, shelf, qty, value)) });
        },
        delivery(doc, shelf, line, n) {
            if (undone.has(doc.id)) return;
            const [value, qty] = [valuesOf(doc)[n], line.qty + (line.free ?? 0)];
            if (value > 0) prices.set(shelf.id, [value, qty]);
            if (!line.untracked) add(doc, Object.assign(shelf, { entered: true }), qty, value);
            else if (shelf.unit && value > 0) shelf.unit = [value, qty];
        },
        supplierReturn(doc, shelf, { qty, untracked }, n) {
            if (!undone.has(doc.id) && !untracked) take(doc, shelf, qty, valuesOf(doc)[n]);
        },
        adjust: (doc, shelf) => correct(doc, shelf, doc.qty),
        count(doc, shelf, { counted }) {
            correct(doc, shelf, counted - shelf.qty);
            shelf.entered = true;
        },
        transfer(doc, shelf) {
            const into = at(doc.toLocationId ?? doc.locationId, doc.targetId ?? doc.productId);
            into.entered = true;
            add(doc, into, doc.targetQty ?? doc.qty, take(doc, shelf, doc.qty));
        },
        convert: (doc, shelf) => LINES.transfer(doc, shelf),
        costPrice(doc, _, { productId, cost, first, stopsTracking, startsTracking }) {
            if (startsTracking) return;
            if (!stopsTracking) prices.set(productId, [cost, 1000]);
            if (first) return;
            const everywhere = new Set(docs.flatMap(one => [one.locationId, one.toLocationId]));
            for (const locationId of (!stopsTracking && doc.locationIds) || everywhere) {
                const shelf = at(locationId, productId);
                if (stopsTracking) {
                    change(doc, shelf, -shelf.qty, -shelf.value);
                    continue;
                }
                shelf.unit = [cost, 1000];
                const spent = worth(shelf, shelf.uncosted);
                note(doc, shelf, { cost: spent });
                change(
                    doc,
                    shelf,
                    0,
                    shelf.qty > 0 ? worth(shelf, shelf.qty) - shelf.value : -spent,
                );
                if (cost > 0) shelf.uncosted = 0;
            }
        },
    };

    // A slip, and the void by which it was corrected, go just before the day's last count of its goods.
    const momentOf = (doc, { productId }) => {
        const slip = doc.target ?? doc;
        if (!slip.beforeCount || doc.at !== slip.at) return doc.at;
        const counted = docs
            .filter(one => one.kind === "count" && one.reason === "count")
            .filter(one => one.date === slip.date && one.locationId === slip.locationId)
            .flatMap(one => one.lines.filter(line => line.productId === productId));
        const last = Math.max(...counted.map(line => line.at));
        return counted.length > 0 ? last - 1000 + (slip.at % 1000) : slip.at;
    };

    const events = docs
        .filter(doc => LINES[doc.kind])
        .flatMap(doc =>
            ((doc.target ?? doc).lines ?? [doc]).map((line, n) => {
                return { doc, line, n, at: line.first ? 0 : (line.at ?? momentOf(doc, line)) };
            }),
        )
        .sort((a, b) => a.at - b.at || (a.doc.id < b.doc.id ? -1 : Number(a.doc.id > b.doc.id)));
    for (const { doc, line, n } of events.filter(event => event.line.productId)) {
        LINES[doc.kind](doc, at(doc.locationId, line.productId), line, n);
    }
    return log;
};
