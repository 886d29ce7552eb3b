import { setTimeout as sleep } from "node:timers/promises";
import { receiveGoods, returnToSupplier } from "../../src/Api/purchasing/deliveries.js";
import { getDocument } from "../../src/Api/documents.js";
import { reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

describe("a manager who does not see the other branch", () => {
    let team;
    let manager;
    let product;
    let branch;

    beforeEach(async () => {
        team = await context.open({ business: { locations: ["Main", "Branch"] } });
        product = await addProduct(team.owner);
        await team.syncAll();
        manager = await team.addMember("manager", ["Main"]);
        branch = team.locationId("Branch");
    });

    const giveBack = (shop, sale, locationId = here(shop)) =>
        returnGoods(shop, { saleId: sale.id, locationId, lines: [{ line: 0, qty: 1000 }] });
    const undo = doc => reverse(manager, { targetId: doc.id, reason: "Mistake" });

    test("cannot pay back a sale again that was returned there", async () => {
        const sale = await sellUnits(manager, product, 1);
        await team.syncAll();
        const back = await giveBack(team.owner, sale, branch);
        await team.syncAll();

        await expect(giveBack(manager, sale)).rejects.toMatchObject({ code: "returnedElsewhere" });
        await expect(undo(sale)).rejects.toMatchObject({ code: "saleHasReturn" });
        expect(await getDocument(manager, back.id)).not.toHaveProperty("total");
    });

    test("has the cost of two returns there restated once each, after a late delivery", async () => {
        const { owner } = team;
        const goods = unitCost => ({
            locationId: here(owner),
            lines: [{ productId: product.id, qty: 2000, unitCost }],
        });
        await receiveGoods(manager, goods(70));
        await sleep(5);
        await receiveGoods(owner, goods(50));
        const sale = await sellUnits(owner, product, 2);
        await giveBack(owner, sale, branch);
        await giveBack(owner, sale, branch);
        await team.syncAll([manager, owner]);

        const stated = await owner.db.all(
            "SELECT body ->> 'value' AS value FROM documents WHERE kind = 'restatement'",
        );
        expect(stated).toEqual([{ value: 60 }, { value: 60 }]);
    });

    test("cannot void or take back a sale that was written off there, until that is reversed", async () => {
        const customer = await addCustomer(manager);
        const sale = await sellUnits(manager, product, 1, { customer });
        await team.syncAll();
        const debt = { contactId: customer.id, locationId: branch, amount: 40 };
        const written = await writeOff(team.owner, debt);
        await team.syncAll();

        await expect(giveBack(manager, sale)).rejects.toMatchObject({ code: "billWrittenOff" });
        await expect(undo(sale)).rejects.toMatchObject({ code: "billWrittenOff" });

        await reverse(team.owner, { targetId: written.id, reason: "Mistake" });
        await team.syncAll();
        expect(await undo(sale)).toMatchObject({ kind: "void" });
    });

    test("cannot reverse a delivery whose goods went back from there", async () => {
        const { id: supplierId } = await addCustomer(manager, { kind: "supplier" });
        const goods = { supplierId, lines: [{ productId: product.id, qty: 1000 }] };
        const delivery = await receiveGoods(manager, { ...goods, locationId: here(manager) });
        await team.syncAll();
        const sentBack = { ...goods, deliveryId: delivery.id };
        await returnToSupplier(team.owner, { ...sentBack, locationId: branch });
        await team.syncAll();

        await expect(undo(delivery)).rejects.toMatchObject({ code: "deliveryHasReturn" });
    });
});
