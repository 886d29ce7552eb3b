import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { startServer } from "../../server/start.js";
import { playScenario } from "./play.js";

const { values, positionals: files } = parseArgs({
    options: { server: { type: "string" } },
    allowPositionals: true,
});
if (files.length === 0) {
    console.error("Usage: npm run -s scenario -- [--server URL] FILE...");
    process.exit(2);
}

// Standard output is for results, so the invites go nowhere.
const mailer = { send: async () => {} };

for (const file of files) {
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-scenario-"));
    const own = values.server
        ? null
        : await startServer({ dataDir: folder, port: 0, logger: false, mailer });
    try {
        const print = line => console.log(JSON.stringify(line));
        const serverUrl = values.server ?? own.url;
        const { failed, team } = await playScenario(file, { serverUrl, folder, print });
        for (const { role, email, password } of own ? [] : team.accounts) {
            console.error(`${role}: ${email} ${password}`);
        }
        await team.close();
        if (failed > 0) process.exitCode = 1;
    } catch (error) {
        console.error(`${file}: ${error.message}`);
        process.exitCode = 1;
    } finally {
        await own?.close();
        rmSync(folder, { recursive: true });
    }
}
