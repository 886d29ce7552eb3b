import { bytesToHex, randomBytes } from "@noble/hashes/utils";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { keyNameOf } from "../Device/keyName";
import { readSecret, removeSecret, writeSecret } from "../Device/keystore";
import { deleteSqlite, openSqlite } from "../Device/sqlite";
import { remember, useSession } from "./session";

// In this form SQLite takes the key as it is. Any other text is a passphrase, slow to stretch on purpose.
const newKey = () => `x'${bytesToHex(randomBytes(32))}'`;

/** AsyncStorage under one database's name. What is kept here is wiped with that database. */
export const storageOf = name => ({
    getItem: key => AsyncStorage.getItem(`${name}/${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`${name}/${key}`, value),
    removeItem: key => AsyncStorage.removeItem(`${name}/${key}`),
});

const copiesSetAside = name => useSession.getState().files[name]?.setAside ?? 0;

const copyName = (name, copy) => (copy === 0 ? name : `${name}-${copy}`);

/** Opens a shop's database, or with `copy` one of the damaged ones before it. */
export const openFile = async (name, copy = copiesSetAside(name)) => {
    const own = copyName(name, copy);
    let key = await readSecret(keyNameOf(own));
    if (!key) await writeSecret(keyNameOf(own), (key = newKey()));
    return openSqlite({ name: own, key });
};

/** The note of the file goes last, so a wipe that is cut short is taken up again. */
export const wipeFile = async name => {
    for (let copy = 0; copy <= copiesSetAside(name); copy++) {
        await deleteSqlite(copyName(name, copy));
        await removeSecret(keyNameOf(copyName(name, copy)));
    }
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(`${name}/`));
    await Promise.all(keys.map(key => AsyncStorage.removeItem(key)));
    const { [name]: _, ...files } = useSession.getState().files;
    await remember({ files });
};

/** Removes these businesses from the device, for every user who has opened them here. */
export const wipeBusinesses = async (ids = []) => {
    const deletedIds = [...new Set([...ids, ...useSession.getState().deletedIds])];
    if (ids.length > 0) await remember({ deletedIds });
    for (const [name, file] of Object.entries(useSession.getState().files)) {
        if (deletedIds.includes(file.businessId)) await wipeFile(name);
    }
};
