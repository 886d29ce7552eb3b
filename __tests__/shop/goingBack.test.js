import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { issueMoveCode } from "../../server/backup/moveCode.js";
import { requestDeletion } from "../../src/Api/business/business.js";
import { inviteMember } from "../../src/Api/business/team.js";
import { getAccount, saveContact } from "../../src/Api/contacts/contacts.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { acceptInvite, loadAccount, register, signIn } from "../../src/Api/signIn/users.js";
import { putOnServer, repeatDeletions } from "../../src/Api/sync/newServer.js";
import { addPhoto, getPhoto } from "../../src/Api/sync/photos.js";
import { seededChance } from "../../tools/chance.js";
import { memoryStorage, nodeClient, openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { startHost } from "../../tools/simulation/host.js";
import { openBusiness } from "../../tools/team.js";
import { cleanUpAfterEach, jpegOf } from "../support/people.js";
import { startTestServer } from "../support/server.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import { changeAccess, dismiss, memberOf, salesOf } from "../support/syncing.js";

const keep = cleanUpAfterEach();
let folder, host, team, owner, product, customer;

beforeEach(async () => {
    folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
    await keep({ remove: () => rmSync(folder, { recursive: true }) });
    host = await keep(startHost({ folder, chance: seededChance(1), clock: Date.now }));
    team = await keep(openBusiness(host.server.url, { business: { locations: ["Main", "Quay"] } }));
    owner = team.owner;
    product = await addProduct(owner);
    customer = await addCustomer(owner);
    await team.syncAll();
});

const goBack = async way => {
    await host[way]();
    for (const { client, email, password } of team.accounts) {
        await signIn(client, { email, password }).catch(() =>
            register(client, { email, password }),
        );
    }
};

const sellOnCredit = async (shop, times) => {
    for (let n = 0; n < times; n++) await sellUnits(shop, product, 1, { customer });
};

const balanceOn = async shop => (await getAccount(shop, customer.id)).balance;

const numbersOn = async shop =>
    (await shop.db.all("SELECT DISTINCT number FROM documents WHERE kind = 'sale'")).length;

describe.each(["copyBack", "restore"])("a server that goes back by %s", way => {
    test("loses no sale, even once it has passed its old version, and repeats no prefix", async () => {
        const [till, other] = [await team.addMember("manager"), await team.addMember("cashier")];
        await sellOnCredit(till, 5);
        await team.syncAll();
        await host.backUp();
        const before = await team.addDevice(till.account);
        await sellOnCredit(till, 20);
        await syncOrThrow(till);

        await goBack(way);
        const after = await team.addDevice(till.account);
        await sellOnCredit(other, 30);
        await syncOrThrow(other);
        await team.syncAll();

        for (const shop of team.devices) expect(await balanceOn(shop)).toBe(5500);
        expect(after.books.meta.prefix).not.toBe(before.books.meta.prefix);
    });

    test("gets a lost phone's sales, and their edits and photos, from the owner's device alone", async () => {
        const [lost, manager] = [await team.addMember("manager"), await team.addMember("manager")];
        await host.backUp();
        const photoId = await addPhoto(lost, { owner: "product", data: jpegOf("rice") });
        await saveProduct(lost, { id: product.id, name: "Basmati", photoId });
        await saveContact(lost, { id: customer.id, opening: 7 });
        await sellOnCredit(lost, 40);
        await team.syncAll();
        await getPhoto(owner, photoId);
        await team.replaceDevice(lost);

        await goBack(way);
        await saveProduct(manager, { id: product.id, price: 120 });
        await saveContact(manager, { id: customer.id, opening: 9 });
        await syncOrThrow(manager);
        const fresh = await team.addDevice(manager.account);
        expect([await salesOf(manager), await balanceOn(fresh)]).toEqual([4000, 9]);

        await team.syncAll();
        for (const shop of team.devices) expect(await balanceOn(shop)).toBe(4009);
        expect(await getProduct(fresh, product.id)).toMatchObject({ name: "Basmati", price: 120 });
        expect(await getPhoto(fresh, photoId)).toBe(jpegOf("rice"));
    });
});

test("the owner's device repeats removals and demotions, and no grant", async () => {
    const [removed, demoted] = [await team.addMember("manager"), await team.addMember("manager")];
    const promoted = await team.addMember("cashier", ["Main"]);
    await host.backUp();
    const newcomer = await team.addMember("cashier");
    await sellOnCredit(newcomer, 1);
    await dismiss(owner, removed);
    const [main, quay] = ["Main", "Quay"].map(team.locationId);
    await changeAccess(owner, demoted, { role: "cashier", locationIds: [quay] });
    await changeAccess(owner, promoted, { role: "manager", locationIds: [main, quay] });

    await goBack("restore");
    for (const shop of team.devices) await shop.sync.run();
    expect(removed.sync.status.access).toBe("removed");
    expect(demoted.member).toMatchObject({ role: "cashier", locationIds: [quay] });
    for (const member of [promoted.member, await memberOf(owner, promoted)]) {
        expect(member).toMatchObject({ role: "cashier", locationIds: [main] });
    }

    expect(newcomer.sync.status.access).toBe("unknown");
    await sellOnCredit(newcomer, 1);
    const { email, role, locationIds, expired } = await memberOf(owner, newcomer);
    expect(expired).toBe(true);
    const { token } = await inviteMember(owner, { email, role, locationIds });
    await acceptInvite(newcomer.client, { token });
    await team.syncAll([newcomer, owner]);
    expect(await balanceOn(owner)).toBe(200);
});

test("a deletion outlasts a restore, and the owner's device repeats it after a folder is copied back", async () => {
    const { client } = owner.account;
    await host.backUp();
    await requestDeletion(owner);
    const deleted = { businesses: [], deletedBusinessIds: [team.businessId] };
    await goBack("restore");
    expect(await loadAccount(client)).toMatchObject(deleted);

    await goBack("copyBack");
    expect(await repeatDeletions(client, await loadAccount(client), [team.businessId])).toBe(true);
    await signIn(client, owner.account);
    expect(await loadAccount(client)).toMatchObject(deleted);
});

const deviceOn = (name, { client, userId }, storage) =>
    openNodeDevice({
        ...{ client, userId, storage, businessId: team.businessId },
        ...{ path: path.join(folder, name), key: `raw:${"5a".repeat(32)}` },
    });

test("with the operator's code, an owner's device puts the shop on a new server, and its team follows", async () => {
    const { account: cashier } = await team.addMember("cashier");
    const [oldTill, oldPhone] = [await deviceOn("till", cashier), await deviceOn("phone", owner)];
    await syncOrThrow(oldTill);
    await sellOnCredit(oldTill, 3);
    await team.syncAll([oldTill, oldPhone]);
    await sellOnCredit(oldTill, 2);
    await syncOrThrow(oldTill);
    await sellOnCredit(oldTill, 1);
    await Promise.all([oldTill.close(), oldPhone.close()]);

    const server = await keep(startTestServer());
    const arrive = async (name, { email, password }) => {
        const client = nodeClient(server.url);
        return keep(
            deviceOn(name, { client, userId: (await register(client, { email, password })).id }),
        );
    };
    const [phone, till] = [await arrive("phone", owner.account), await arrive("till", cashier)];
    await phone.sync.run();
    expect(phone.sync.status.access).toBe("unknown");
    const code = await issueMoveCode(server.vault);
    await expect(putOnServer(till, code)).rejects.toMatchObject({ code: "forbidden" });
    await expect(putOnServer(phone, "AAAA")).rejects.toMatchObject({
        code: "badMoveCode",
        field: "code",
    });
    await putOnServer(phone, code.toLowerCase());
    await expect(putOnServer(phone, code)).rejects.toMatchObject({ code: "badMoveCode" });
    await syncOrThrow(phone);

    const invite = { email: cashier.email, role: "cashier", locationIds: [here(till)] };
    await acceptInvite(till.client, { token: (await inviteMember(phone, invite)).token });
    const fresh = await keep(deviceOn("fresh", phone));
    await team.syncAll([till, phone, fresh]);
    for (const shop of [till, phone, fresh]) expect(await balanceOn(shop)).toBe(600);
    expect(fresh.business).toMatchObject({ plan: "pro", ownerId: phone.userId });
    expect(fresh.nameOf({ userId: cashier.userId })).toMatch("Cashier");

    const again = async () => putOnServer(phone, await issueMoveCode(server.vault));
    await expect(again()).rejects.toMatchObject({ code: "businessKnown" });
    await requestDeletion(phone);
    await signIn(phone.client, owner.account);
    await expect(again()).rejects.toMatchObject({ code: "businessKnown" });
});

test.each([
    ["alone", false],
    ["with all else on its phone", true],
])(
    "a device's file that goes back %s gets its sales again, and repeats no number",
    async (_, isAll) => {
        let storage = memoryStorage();
        const session = async work => {
            const shop = await deviceOn("till", owner, storage);
            await work(shop);
            await syncOrThrow(shop).finally(shop.close);
        };
        await session(shop => syncOrThrow(shop).then(() => sellOnCredit(shop, 4)));
        copyFileSync(path.join(folder, "till"), path.join(folder, "copy"));
        await session(shop => sellOnCredit(shop, 10));
        copyFileSync(path.join(folder, "copy"), path.join(folder, "till"));
        if (isAll) storage = memoryStorage();

        await session(async shop => {
            if (isAll) await syncOrThrow(shop);
            expect(shop.sync.status.wentBack).toBe(true);
            await sellOnCredit(shop, 1);
            await syncOrThrow(shop);
            expect([await salesOf(shop), await balanceOn(shop), await numbersOn(shop)]).toEqual([
                1500, 1500, 15,
            ]);
        });
    },
);
