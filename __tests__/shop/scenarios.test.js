import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { playScenario } from "../../tools/scenario/play.js";

const SCENARIOS = "__tests__/scenarios";
const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
afterAll(() => rmSync(folder, { recursive: true }));

test.each(readdirSync(SCENARIOS).filter(name => name.endsWith(".json")))("%s", async name => {
    const lines = [];
    const options = { folder: path.join(folder, name), print: line => lines.push(line) };
    const { passed, failed, team } = await playScenario(path.join(SCENARIOS, name), options);
    await team.close();
    expect(lines.filter(line => "expected" in line || line.got === "error")).toEqual([]);
    expect(failed).toBe(0);
    expect(passed).toBeGreaterThan(0);
});

test("the command goes on after a wrong figure, prints only JSON, and exits with 1", () => {
    const file = path.join(folder, "wrong.json");
    const steps = [
        { do: "product", sku: "P", price: 5 },
        { read: "stock", sku: "P", is: 1 },
        { do: "product", sku: "Q", price: 5, refused: true },
        { read: "product", sku: "P", is: { price: 5 } },
        { do: "sell", lines: [{ sku: "P", quantity: 2 }], pay: { cash: 10 } },
        { do: "dance" },
    ];
    writeFileSync(file, JSON.stringify({ devices: { A: { role: "manager" } }, steps }));
    const run = spawnSync(process.execPath, ["tools/scenario/cli.js", file], { encoding: "utf8" });
    const lines = run.stdout.trim().split("\n").map(JSON.parse);
    expect(lines[0]).toMatchObject({ step: 1, got: 0 });
    expect(lines.slice(-3)).toMatchObject([
        { got: "error", message: 'The runner does not know "lines.0.quantity" here.' },
        { got: "error", message: 'There is no step "dance".' },
        { passed: 1, failed: 4 },
    ]);
    expect(run.status).toBe(1);
});
