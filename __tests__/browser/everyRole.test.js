import { STAFF_ROLES } from "../../src/Protocol/signIn.js";
import { screenshot, setUpApp } from "../support/browser.js";
import { crowd, CROWDED } from "../support/crowdedShop.js";
import { sellUnits } from "../support/shop.js";
import { expectWhole, read } from "./screenText.js";
import { tour } from "./tour.js";

const app = setUpApp();

test.each(STAFF_ROLES)(
    "the %s is offered their own screens, and each of them opens",
    async role => {
        const team = await app.seed(CROWDED);
        const { generator, customer } = await crowd(team.owner);
        await team.syncAll();
        const member = await team.addMember(role);
        if (role === "cashier") await sellUnits(member, generator, 1, { customer });
        const page = await app.signIn(member);
        const texts = [];

        await tour(page, role, async name => {
            await screenshot(page, `${role} ${texts.push(await read(page, name))} ${name}`);
            await expectWhole(page, name);
        });

        expect(texts.some(text => /cost|profit|987,654,321/i.test(text))).toBe(role !== "cashier");
    },
);
