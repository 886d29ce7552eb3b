import { MINUTE } from "../durations.js";
import { createExporter } from "../export/archive.js";

/** A download that has not moved for this long is dropped, and its temporary files with it. */
const STALLED_MS = 5 * MINUTE;

export default async function exportRoutes(app) {
    const exportBusiness = createExporter(app.vault);

    // A phone's downloader, which writes straight to a file, can only GET.
    for (const method of ["POST", "GET"]) {
        app.route({
            method,
            url: "/export",
            exposeHeadRoute: false,
            schema: { summary: "Export all data", reply: "A ZIP of CSV files and photos" },
            onRequest: app.requireOwner,
            preHandler: app.limit("exportsPerUser"),
            async handler({ member, socket }, reply) {
                socket.setTimeout(STALLED_MS);
                const archive = await exportBusiness(member.businessId);
                return reply
                    .type("application/zip")
                    .header("content-disposition", 'attachment; filename="shop-export.zip"')
                    .send(archive);
            },
        });
    }
}
