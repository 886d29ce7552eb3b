import { prepared } from "./prepared.js";

const settingsNamed = prepared((db, name) =>
    db.selectFrom("settings").select("value").where("name", "=", name),
);

export const readSetting = async (db, name) => (await settingsNamed(db, name))[0]?.value;

export const writeSetting = (db, name, value) =>
    db
        .insertInto("settings")
        .values({ name, value })
        .onConflict(conflict => conflict.column("name").doUpdateSet({ value }))
        .execute();
