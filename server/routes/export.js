import { insist } from "../../src/Rules/Refusal.js";
import { can } from "../../src/Rules/roles.js";
import { exportBusiness } from "../export/archive.js";

export default async function exportRoutes(app) {
    app.post(
        "/export",
        {
            schema: { summary: "Export all data", reply: "A ZIP of CSV files and photos" },
            onRequest: app.requireMember,
        },
        async ({ member }, reply) => {
            insist(can(member, "manageBusiness"), "forbidden");
            const archive = await exportBusiness(app.store, member.businessId);
            return reply
                .type("application/zip")
                .header("content-disposition", 'attachment; filename="shop-export.zip"')
                .send(archive);
        },
    );
}
