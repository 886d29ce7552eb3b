import { createBusiness, loadAccount, signIn } from "../../src/Api/signIn/users.js";
import { SERVER_MARK } from "../../src/Protocol/mark.js";
import { openBusiness } from "../../tools/team.js";
import { cleanUpAfterEach } from "../support/people.js";
import { CORNER_STORE, startTestServer } from "../support/server.js";

const keep = cleanUpAfterEach();

/** `between(request, reply)` stands where a gateway would. */
const open = async between => {
    const gateway = { between: null };
    const prepare = app => app.addHook("onRequest", async (...both) => gateway.between?.(...both));
    const team = await keep(openBusiness((await keep(startTestServer({ prepare }))).url));
    const cashier = await team.addMember("cashier");
    const { client } = team.owner;
    const held = { ...(await client.tokens.read()), accessToken: "expired" };
    await client.tokens.write(held);
    gateway.between = between;
    return { team, client, held, cashier };
};

test.each([401, 200])(
    "a gateway's %i in answer to a refresh leaves the tokens alone",
    async status => {
        const { client, held } = await open((request, reply) => {
            if (request.url !== "/auth/refresh") return undefined;
            reply.raw.removeHeader(SERVER_MARK);
            return reply.code(status).send({ code: "unauthorized", message: "Top up your data" });
        });
        await expect(loadAccount(client)).rejects.toMatchObject({ code: "serverFault" });
        expect(await client.tokens.read()).toEqual(held);
    },
);

test("a slow refresh holds up no closing, and does not undo the next person's sign-in", async () => {
    let [arrived, answer] = [];
    const arrival = new Promise(resolve => (arrived = resolve));
    const { team, client, cashier } = await open(request => {
        if (request.url !== "/auth/refresh") return undefined;
        arrived();
        return new Promise(resolve => (answer = resolve));
    });
    const asOwner = loadAccount(client.forUser(team.owner.userId)).catch(error => error.code);
    team.owner.sync.run();
    await arrival;
    await team.devices.shift().close();

    const { email, password } = cashier.account;
    await signIn(client, { email, password });
    answer();
    expect(await asOwner).toBe("signedOut");
    expect((await loadAccount(client)).user.email).toBe(email);
});

test("Create business, sent again after a lost reply, makes one", async () => {
    const { client } = await open();
    const details = { ...CORNER_STORE, requestId: "once" };
    const ids = await Promise.all([1, 2].map(() => createBusiness(client, details)));
    expect(ids[0]).toBe(ids[1]);
    expect((await loadAccount(client)).businesses).toHaveLength(2);
});
