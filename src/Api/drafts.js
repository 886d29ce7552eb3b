// Unfinished work, such as a cart or a count. It stays on this device, inside the encrypted file.

export const readDraft = async (shop, name) =>
    JSON.parse((await shop.db.get("SELECT body FROM drafts WHERE name = ?", [name]))?.body ?? null);

export const writeDraft = (shop, name, draft) =>
    shop.db.run("INSERT OR REPLACE INTO drafts VALUES (?, ?)", [name, JSON.stringify(draft)]);

export const removeDraft = (shop, name) => shop.db.run("DELETE FROM drafts WHERE name = ?", [name]);

export const listDrafts = async (shop, prefix) =>
    (
        await shop.db.all("SELECT body FROM drafts WHERE instr(name, ?) = 1 ORDER BY name", [
            prefix,
        ])
    ).map(stored => JSON.parse(stored.body));
