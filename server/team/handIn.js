/** Far more than a real outbox holds. Past either, a removed member can write nothing more. */
const MOST = { devices: 20, items: 50_000 };

/** Counts what a removed member hands in. Each of their devices does so once. */
export const openHandIn = async (trx, { businessId, id }, { deviceId, isLast }) => {
    const own = eb => eb.and({ businessId, id });
    const { handedIn } = await trx
        .selectFrom("memberships")
        .select("handedIn")
        .where(own)
        .executeTakeFirstOrThrow();
    const tally = JSON.parse(handedIn) ?? { devices: [], items: 0 };
    const isOpen = !tally.devices.includes(deviceId) && tally.devices.length < MOST.devices;
    return {
        take: () => isOpen && ++tally.items <= MOST.items,

        save() {
            if (isOpen && isLast) tally.devices.push(deviceId);
            const changes = { handedIn: JSON.stringify(tally) };
            return trx.updateTable("memberships").set(changes).where(own).execute();
        },
    };
};
