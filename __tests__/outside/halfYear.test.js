import { fileURLToPath } from "node:url";
import { playScenario } from "../../tools/scenario/play.js";
import { expectReportsToAgree, readBooks } from "../support/recompute.js";
import { startTestServer } from "../support/server.js";

const FILE = new URL("../../../shared/scenarios/retail/half-year.json", import.meta.url);
const PLAYING_LIMIT_MS = 30 * 60_000;

let server;
let played;
let books;
const faults = [];

beforeAll(async () => {
    server = await startTestServer();
    const print = line => ("expected" in line || line.got === "error") && faults.push(line);
    // The devices are in memory: flushing 30,000 commits would take most of the time, and change no figure.
    played = await playScenario(fileURLToPath(FILE), { serverUrl: server.url, print });
    await played.team.syncAll();
    books = await readBooks(played.team.owner);
}, PLAYING_LIMIT_MS);

afterAll(async () => {
    await played?.team.close();
    await server.close();
});

test("a real wholesaler's half year gives the scenario's own figures", () => {
    expect(faults).toEqual([]);
    expect(played.failed).toBe(0);
    expect(played.passed).toBeGreaterThan(0);
});

test.each([
    ["2010-12-01", "2011-05-31"],
    ["2010-12-01", "2010-12-01"],
    ["2011-02-01", "2011-02-28"],
    ["2011-03-20", "2011-04-10"],
])("every report from %s to %s equals a plain recomputation", async (from, to) => {
    expect(books.trade.some(({ date }) => date >= from && date <= to)).toBe(true);
    await expectReportsToAgree(played.team.owner, books, { from, to });
});
