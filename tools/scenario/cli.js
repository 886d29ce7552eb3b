import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { playScenario } from "./play.js";

const { values, positionals: files } = parseArgs({
    options: { server: { type: "string" } },
    allowPositionals: true,
});
if (files.length === 0) {
    console.error("Usage: npm run -s scenario -- [--server URL] FILE...");
    process.exit(2);
}

for (const file of files) {
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-scenario-"));
    try {
        const print = line => console.log(JSON.stringify(line));
        const serverUrl = values.server;
        const { failed, team } = await playScenario(file, { serverUrl, folder, print });
        for (const { role, email, password } of serverUrl ? team.accounts : []) {
            console.error(`${role}: ${email} ${password}`);
        }
        await team.close();
        if (failed > 0) process.exitCode = 1;
    } catch (error) {
        console.error(`${file}: ${error.message}`);
        process.exitCode = 1;
    } finally {
        rmSync(folder, { recursive: true });
    }
}
