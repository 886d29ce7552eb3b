import { DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { isSQLCipher, open } from "@op-engineering/op-sqlite";
import pLimit from "p-limit";
import { removeIfPresent } from "./phone/localFiles";
import { requireKey, SQLITE_PRAGMAS } from "./sqlitePragmas";

const FOLDER = `${DocumentDirectoryPath}/databases`;

const fileOf = name => `${encodeURIComponent(name)}.db`;

/** Needs no key, so a damaged file can be deleted too. */
export const deleteSqlite = async name => {
    for (const ending of ["-wal", "-shm", "-journal", ""])
        await removeIfPresent(`${FOLDER}/${fileOf(name)}${ending}`);
};

export const openSqlite = async ({ name, key }) => {
    requireKey(key);
    // A build without SQLCipher takes the key and writes plain text.
    if (!isSQLCipher()) throw new Error("This build of the app cannot encrypt its database.");
    // The key never leaves this phone, so a copy restored from iCloud could not be opened.
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

    const db = open({
        name: fileOf(name),
        location: FOLDER,
        encryptionKey: key,
    });
    try {
        // Without fullfsync, iOS reports a commit while it is still in the drive's cache.
        for (const pragma of [...SQLITE_PRAGMAS, "PRAGMA fullfsync = ON"]) await db.execute(pragma);
    } catch (error) {
        db.close();
        throw error;
    }

    // Closing interrupts a running statement, so it waits its turn too.
    const inTurn = pLimit(1);
    const all = (sql, params = []) => inTurn(async () => (await db.execute(sql, params)).rows);

    return {
        all,
        run: async (sql, params) => void (await all(sql, params)),
        close: () => inTurn(() => db.close()),
    };
};
