export const readSetting = async (db, name) => {
    const setting = db.selectFrom("settings").select("value").where("name", "=", name);
    return (await setting.executeTakeFirst())?.value;
};

export const writeSetting = (db, name, value) =>
    db
        .insertInto("settings")
        .values({ name, value })
        .onConflict(conflict => conflict.column("name").doUpdateSet({ value }))
        .execute();
