import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openNodeSqlite } from "../../tools/nodeSqlite.js";
import { filesHolding } from "../support/filesHolding.js";
import { sqliteContract } from "../support/sqliteContract.js";

const folder = mkdtempSync(join(tmpdir(), "shop-pos-sqlite-"));
const openSqlite = ({ name, key }) => openNodeSqlite({ path: join(folder, name), key });
afterAll(() => rmSync(folder, { recursive: true }));

describe("Node's SQLite driver", () =>
    sqliteContract(openSqlite, name => rmSync(join(folder, name))));

test("leaves no plain text in the database or its log", async () => {
    const db = await openSqlite({ name: "private", key: "key" });
    await db.run("CREATE TABLE people AS SELECT 'Amina Okonkwo' AS name");
    expect(filesHolding(folder, "Okonkwo")).toEqual([]);
    await db.close();
    expect(filesHolding(folder, "Okonkwo")).toEqual([]);
});
