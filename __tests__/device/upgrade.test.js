import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DAY_MS } from "../../src/Rules/dates.js";
import { nodeClient, openNodeDevice } from "../../tools/nodeDevice.js";
import { openNodeSqlite } from "../../tools/nodeSqlite.js";
import { DEVICE_KEY } from "../formats/fixture.js";
import { cleanUpAfterEach } from "../support/people.js";

const keep = cleanUpAfterEach();
const STORED = "__tests__/formats/2";

test("an old sale from a fast clock is filed under the moment at which the server heard of it", async () => {
    const { userId, businessId } = JSON.parse(readFileSync(`${STORED}/expected.json`));
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
    await keep({ remove: () => rmSync(folder, { recursive: true }) });
    const file = { path: path.join(folder, "device.db"), key: DEVICE_KEY };
    copyFileSync(`${STORED}/device.db`, file.path);

    const old = await openNodeSqlite(file);
    const [{ id, at }] = await old.all("SELECT id, at FROM documents WHERE kind = 'sale'");
    const ahead = at + 900 * DAY_MS;
    await old.run(
        "UPDATE documents SET at = ?, body = json_set(body, '$.at', ?, '$.latestAt', at) WHERE id = ?",
        [ahead, ahead, id],
    );
    await old.close();

    const shop = await keep(
        openNodeDevice({ ...file, client: nodeClient(""), userId, businessId }),
    );
    const sql = "SELECT at, body ->> 'at' AS recorded FROM documents WHERE id = ?";
    expect(await shop.db.get(sql, [id])).toEqual({ at, recorded: at });
});
