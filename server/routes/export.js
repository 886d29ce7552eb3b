import { Refusal } from "../../src/Rules/Refusal.js";

export default async function exportRoutes(app) {
    app.post("/export", { schema: { summary: "Export" }, onRequest: app.requireMember }, () => {
        throw new Refusal("forbidden");
    });
}
