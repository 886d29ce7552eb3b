// How the value of each row field reads. One that is not listed is text, a whole number or a switch.

/** These hold ids or long lists, which say nothing to a reader. */
const OPAQUE = ["categoryId", "supplierId", "photoId", "lines", "pin"];

const listed = texts => texts.filter(Boolean).join(", ");

const namesOf = options => listed(options.map(({ name, archived }) => !archived && name));

const writersFor = ({ t, format, locationName, shop }) => {
    const { money, percent, date, phone } = format;
    const levelName = id => shop.business.priceLevels?.find(level => level.id === id)?.name;
    return {
        ...{ cost: money, price: money, amount: money, creditLimit: money, roundTo: money },
        ...{ date, expectedDate: date, closedThrough: date, phone, phone2: phone },
        taxRate: percent,
        reorderLevel: format.quantity,
        role: role => t(`roles.${role}`),
        locationId: locationName,
        locationIds: ids => listed(ids.map(locationName)),
        method: format.method,
        methods: namesOf,
        hiddenMethods: ids => listed(ids.map(id => format.method(id))),
        levelId: levelName,
        priceLevels: namesOf,
        prices: prices =>
            listed(Object.keys(prices).map(id => `${levelName(id)} ${money(prices[id])}`)),
        barcodes: listed,
        packs: packs =>
            listed(
                packs.map(({ name, size, price }) =>
                    t("packOf", { name, size: format.quantity(size), price: money(price) }),
                ),
            ),
        cashierLimits: limits =>
            listed(
                Object.keys(limits).map(name =>
                    t(`limits.${name}`, { most: percent(limits.mostDiscount ?? 0) }),
                ),
            ),
    };
};

/** One field of an edit's `patch`, with what it held `before` where the edit says so. */
export const changeInWords = (words, { patch, before }, name) => {
    const { t } = words;
    const field = t(`fields.${name}`, { defaultValue: "" });
    // A field with no name of its own, such as a status, is said by the title.
    if (!field) return null;
    const isOpaque = OPAQUE.includes(name);
    if (isOpaque) return t(patch[name] === null ? "cleared" : "changedField", { field });
    const write = value => {
        if (typeof patch[name] === "boolean") return t(value ? "on" : "off");
        return (value !== null && String(writersFor(words)[name]?.(value) ?? value)) || t("none");
    };
    const value = write(patch[name]);
    if (!before) return t("setTo", { field, value });
    const was = write(before[name]);
    return t(was === value ? "changedField" : "changedFrom", { field, value, was });
};
