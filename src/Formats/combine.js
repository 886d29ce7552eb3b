/**
 * One format's converters, which device, server and restore share. No other code knows an old shape.
 *
 * Each area gives pure functions from the old shape to the new: `documents` and `rows` by kind,
 * `patches` (a row's waiting edits) by kind, `payloads` by operation, `partial(doc)` for copies
 * that hold only effects, and `draft(body, name)`. They are applied in the order of `areas`.
 */
export const combine = areas => {
    const through = (find, value, name) =>
        areas.reduce((current, area) => find(area)?.(current, name) ?? current, value);
    const document = doc => {
        if (doc.partial) return through(area => area.partial, doc);
        const inner = doc.target ? { ...doc, target: document(doc.target) } : doc;
        return through(area => area.documents?.[doc.kind], inner);
    };
    return {
        document,
        row: (kind, row) => through(area => area.rows?.[kind], row),
        patch: (kind, patch) => through(area => area.patches?.[kind], patch),
        payload: (op, payload) => through(area => area.payloads?.[op], payload),
        draft: (name, body) => through(area => area.draft, body, name),
    };
};
