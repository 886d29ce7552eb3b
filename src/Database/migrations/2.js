export default [
    // A page of purchase history, and its totals, are read from this index alone.
    "DROP INDEX documentsByContact",
    `CREATE INDEX documentsByContact ON documents
        (contactId, kind, date, at, total, id, number, json_array_length(body, '$.lines'))
        WHERE contactId IS NOT NULL`,
    "CREATE INDEX productsToWatch ON products (id, reorderLevel) WHERE archived = 0",
    `INSERT INTO links SELECT body ->> 'orderId', id, kind FROM documents
        WHERE kind = 'delivery' AND body ->> 'orderId' IS NOT NULL`,
];
