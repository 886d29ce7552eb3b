import { putPulledDocuments } from "../../src/Database/documents.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { seededChance } from "../../tools/chance.js";
import { checkAgreement } from "../../tools/simulation/checks.js";
import { tradeOn } from "../../tools/simulation/trade.js";
import { addCustomer, addProduct, withServer } from "../support/shop.js";

const context = withServer();

test.each([1, 2, 3])(
    "records that come in a series of transactions, some of which fail, give the same figures (seed %i)",
    async seed => {
        const chance = seededChance(`long pull ${seed}`);
        const team = await context.open({ business: { locations: ["Main", "Branch"] } });
        const { owner } = team;
        const other = await team.addDevice(owner.account);
        for (const name of ["Rice", "Oil"]) await addProduct(owner, { name });
        await addCustomer(owner);
        await team.syncAll();
        for (let round = 0; round < 4; round++) {
            for (const [, action] of tradeOn(owner, chance)) {
                await action().catch(error => error instanceof Refusal || Promise.reject(error));
            }
        }
        await team.syncAll([owner]);

        const texts = (await owner.db.all("SELECT body FROM documents ORDER BY key")).map(
            ({ body }) => body,
        );
        while (texts.length > 0) {
            const some = texts.splice(0, chance.between(1, 4));
            const put = change => putPulledDocuments(change, some.map(JSON.parse), some);
            const inSeries = work => other.books.change(work, { isOfSeries: true });
            if (chance.oneIn(6)) {
                const failing = inSeries(async change => {
                    await put(change);
                    // Writing a value that JSON has no text for fails, once the stock is folded.
                    change.meta.unwritable = 1n;
                });
                await expect(failing).rejects.toThrow("BigInt");
            }
            await inSeries(put);
        }
        await team.syncAll();
        await checkAgreement(other, owner);
    },
);
