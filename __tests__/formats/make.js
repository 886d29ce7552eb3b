import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { backUp } from "../../server/backup/backup.js";
import { startServer } from "../../server/start.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { keepFigure } from "../../src/Api/stock/counting.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { openCart } from "../../src/stores/cart.js";
import { seededChance } from "../../tools/chance.js";
import { openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { tradeOn } from "../../tools/simulation/trade.js";
import { openBusiness } from "../../tools/team.js";
import { addContacts } from "../support/importing.js";
import { DEVICE_KEY, draftsOf, figuresOf, MASTER_KEY, OWNER } from "./fixture.js";

// Stores today's formats in a new folder: node __tests__/formats/make.js __tests__/formats/VERSION

const [folder] = process.argv.slice(2);
mkdirSync(folder);
const settings = { dataDir: folder, masterKey: MASTER_KEY };
const server = await startServer(settings);
const business = { taxRate: 7500, locations: ["Main", "Branch"] };
const team = await openBusiness(server.url, { business, credentialsOf: () => OWNER });
const { client, userId, businessId } = team.owner;
const file = { path: path.join(folder, "device.db"), key: DEVICE_KEY };
const shop = await openNodeDevice({ client, userId, businessId, ...file });
await syncOrThrow(shop);

const chance = seededChance("formats");
const tradeAllWays = async () => {
    for (let round = 0; round < 3; round++) {
        for (const [, action] of tradeOn(shop, chance)) {
            await action().catch(error => error instanceof Refusal || Promise.reject(error));
        }
    }
};

for (const name of ["Rice", "Oil"]) await saveProduct(shop, { name, cost: 60, price: 100 });
const contacts = ["North", "South", "முருகன்"].map(name => ({ name, opening: 500 }));
for (const kind of ["customer", "supplier"]) await addContacts(shop, { kind, contacts });
await tradeAllWays();
await syncOrThrow(shop);
const onServer = await figuresOf(shop);
await tradeAllWays();
const locationId = shop.locations[0].id;
const salt = await saveProduct(shop, { name: "Salt", price: 30 });
await (await openCart(shop, locationId)).add(salt);
await keepFigure(shop, locationId, { productId: salt.id, text: "7", at: shop.now() });
const { pending } = shop.sync.status;
const expected = {
    userId,
    businessId,
    pending,
    onServer,
    onDevice: await figuresOf(shop),
    drafts: await draftsOf(shop),
};
writeFileSync(path.join(folder, "expected.json"), `${JSON.stringify(expected)}\n`);

await Promise.all([shop.close(), team.close()]);
await server.close();
await backUp(settings, path.join(folder, "server.backup"));
