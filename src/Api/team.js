// The team and the plan are decided by the server, so these need a connection.

const askServer = async (shop, method, url, data) => {
    const reply = await shop.request({ method, url, data });
    await shop.sync.run();
    return reply;
};

/** Returns `{ id, token, link }`. */
export const inviteMember = (shop, invite) => askServer(shop, "post", "/invites", invite);

export const changeMember = (shop, { id, ...access }) =>
    askServer(shop, "patch", `/members/${id}`, access);

/** Also withdraws an invite. */
export const removeMember = (shop, id) => askServer(shop, "delete", `/members/${id}`);

export const setPlan = (shop, plan) => askServer(shop, "post", "/plan", { plan });
