import { changeMember, listMembers, removeMember } from "../../src/Api/business/team.js";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";

export const salesOf = async shop => (await getProfitAndLoss(shop, {})).sales;

export const memberOf = async (owner, { account }) =>
    (await listMembers(owner)).find(({ email }) => email === account.email);

/** The owner changes the role or locations of the member whose device `shop` is. */
export const changeAccess = async (owner, shop, access) =>
    changeMember(owner, { id: (await memberOf(owner, shop)).id, ...access });

export const dismiss = async (owner, shop) => removeMember(owner, (await memberOf(owner, shop)).id);

/** The paths that a device asks for during `work`, with the replies. */
export const requestsDuring = async ({ sync: { channel } }, work) => {
    const { ask } = channel;
    const requests = [];
    channel.ask = async config => {
        const request = { url: config.url };
        requests.push(request);
        return (request.reply = await ask(config));
    };
    await work().finally(() => (channel.ask = ask));
    return requests;
};
