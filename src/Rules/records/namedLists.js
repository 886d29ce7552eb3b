// A business's payment methods and price levels are lists of `{ id, name, archived }`. Records refer to
// the entries by id, so none ever goes. An edit lists only the entries that it changes, with only the
// fields that it changes, and each of those has a stamp of its own.

export const NAMED_LISTS = ["methods", "priceLevels"];

const ENTRY_FIELDS = ["name", "archived"];

/** The fields that `entries` set, as `{ id, field, value, stampName }`. */
export const changesOf = (list, entries) =>
    entries.flatMap(({ id, ...fields }) =>
        ENTRY_FIELDS.filter(field => fields[field] !== undefined).map(field => {
            return { id, field, value: fields[field], stampName: `${list}.${id}.${field}` };
        }),
    );

/** `entries` with one of those changes. A new entry starts with its name. */
export const withChange = (entries = [], { id, field, value }) => {
    if (!entries.some(entry => entry.id === id))
        return field === "name" ? [...entries, { id, name: value }] : entries;
    return entries.map(entry => {
        if (entry.id !== id) return entry;
        const { archived, ...rest } = { ...entry, [field]: value };
        return archived ? { ...rest, archived } : rest;
    });
};

/** The edits that made a row's list what it is, of those whose stamp's name `isWanted`. */
export const editsOfList = (row, list, isWanted) =>
    changesOf(
        list,
        (row[list] ?? []).map(entry => ({ archived: false, ...entry })),
    )
        .filter(({ stampName }) => row.stamps?.[stampName] && isWanted(stampName))
        .map(({ id, field, value, stampName }) => ({
            patch: { [list]: [{ id, [field]: value }] },
            at: row.stamps[stampName],
        }));
