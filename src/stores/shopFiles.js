import AsyncStorage from "@react-native-async-storage/async-storage";
import { nanoid } from "nanoid";
import { readSecret, removeSecret, writeSecret } from "../Device/keystore";
import { openSqlite } from "../Device/sqlite";
import { remember, useSession } from "./session";

// Six bits a character.
const KEY_LENGTH = 43;

const secretOf = name => `key.${name}`;

/** AsyncStorage under one database's name. What is kept here is wiped with that database. */
export const storageOf = name => ({
    getItem: key => AsyncStorage.getItem(`${name}/${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`${name}/${key}`, value),
    removeItem: key => AsyncStorage.removeItem(`${name}/${key}`),
});

export const openFile = async name => {
    let key = await readSecret(secretOf(name));
    if (!key) {
        key = nanoid(KEY_LENGTH);
        await writeSecret(secretOf(name), key);
    }
    return openSqlite({ name, key });
};

/** The note of the file goes last, so a wipe that is cut short is taken up again. */
const wipeFile = async name => {
    await (await openFile(name)).destroy();
    await removeSecret(secretOf(name));
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(`${name}/`));
    await Promise.all(keys.map(key => AsyncStorage.removeItem(key)));
    const { [name]: _, ...files } = useSession.getState().files;
    await remember({ files });
};

/** Removes these businesses from the device, for every user who has opened them here. */
export const wipeBusinesses = async (ids = []) => {
    const deletedIds = [...ids, ...useSession.getState().deletedIds];
    if (deletedIds.length === 0) return;
    await remember({ deletedIds });
    for (const [name, file] of Object.entries(useSession.getState().files)) {
        if (deletedIds.includes(file.businessId)) await wipeFile(name);
    }
    await remember({ deletedIds: [] });
};
