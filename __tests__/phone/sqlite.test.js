import { deleteSqlite, openSqlite } from "../../src/Device/sqlite";
import { filesHolding } from "../support/filesHolding";
import { sqliteContract } from "../support/sqliteContract";
import { fileSystem, sandbox } from "./hardware/fileSystem";

describe("the phone's SQLite driver", () => sqliteContract(openSqlite, deleteSqlite));

test("refuses to open where the file would not be encrypted", async () => {
    await expect(openSqlite({ name: "plain", key: "" })).rejects.toThrow(/key/);
    globalThis.__OPSQLiteProxy.isSQLCipher.mockReturnValueOnce(false);
    await expect(openSqlite({ name: "plain", key: "key" })).rejects.toThrow(/encrypt/);
});

test("lets a running write finish before closing, sealed and out of backups", async () => {
    const options = { name: "user/shop", key: "key" };
    const db = await openSqlite(options);
    await Promise.all([db.run("CREATE TABLE people AS SELECT 'Okonkwo' AS name"), db.close()]);

    const again = await openSqlite(options);
    expect(await again.all("SELECT name FROM people")).toEqual([{ name: "Okonkwo" }]);
    await again.close();
    expect(filesHolding(sandbox, "Okonkwo")).toEqual([]);
    expect(fileSystem.mkdir).toHaveBeenLastCalledWith(`${sandbox}/Documents/databases`, {
        NSURLIsExcludedFromBackupKey: true,
    });
});
