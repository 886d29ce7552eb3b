import { PLANTED, simulate } from "../../tools/simulation/simulate.js";

test.each(Object.keys(PLANTED))("the simulation catches the planted fault %s", async plant => {
    const firstFailure = async () => {
        for (const seed of [1, 2, 3, 4]) await simulate(seed, { plant });
    };
    await expect(firstFailure()).rejects.toMatchObject({ code: "ERR_ASSERTION" });
});
