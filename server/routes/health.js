import { writeSetting } from "../storage/settings.js";

// More than a page, so that the probe needs room as a sale does.
const PROBE = "x".repeat(16_000);

export default async function healthRoutes(app, { demo }) {
    const schema = {
        summary: "Whether the server can write to its database",
        reply: "`{ ok: true, demo: null | { accounts: [{ role, email, password }] } }`",
    };
    const probe = () =>
        app.vault.busyTransaction(async trx => {
            await writeSetting(trx, "probe", PROBE);
            await trx.deleteFrom("settings").where("name", "=", "probe").execute();
        });
    // Anyone may ask, so those who ask at once share one write.
    let probing = null;
    app.get("/health", { schema }, async () => {
        await (probing ??= probe().finally(() => (probing = null)));
        return { ok: true, demo };
    });
}
