import { OperatorError } from "../../server/OperatorError.js";
import { readSetting, writeSetting } from "../../server/storage/settings.js";
import { emptyAllTables } from "../../server/storage/tables.js";

/**
 * Readies a vault for the demo shop. Its passwords are public, so it never shares a database with
 * real accounts. A filling that was interrupted starts again from nothing.
 */
export const prepareDemo = async vault => {
    const { seedDemo, DEMO_ACCOUNTS } = await import("./seedDemo.js");

    const isFilled = await vault.transaction(async trx => {
        const state = await readSetting(trx, "demo");
        if (state === "filled") return true;
        if (!state && (await trx.selectFrom("users").select("id").limit(1).executeTakeFirst())) {
            throw new OperatorError(
                "This database holds real accounts, so it cannot hold the demo.",
            );
        }
        await emptyAllTables(trx);
        await writeSetting(trx, "demo", "filling");
        return false;
    });

    return {
        accounts: DEMO_ACCOUNTS,
        async fill(server) {
            if (isFilled) return;
            // The made-up team's invites are used at once, so their links would only mislead.
            const { mailer } = server.app;
            server.app.mailer = { send: async () => {} };
            await seedDemo(server);
            server.app.mailer = mailer;
            await writeSetting(vault.db, "demo", "filled");
        },
    };
};
