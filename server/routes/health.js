export default async function healthRoutes(app, { demo }) {
    const schema = {
        summary: "Whether the server and its database answer",
        reply: "`{ ok: true, demo: null | { accounts: [{ role, email, password }] } }`",
    };
    app.get("/health", { schema }, async () => {
        await app.vault.epoch();
        return { ok: true, demo };
    });
}
