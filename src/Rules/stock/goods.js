import * as f from "../fields.js";
import * as p from "../records/parts.js";

export const goods = { productId: f.id, name: f.name, batches: f.batches };

/** Checks an action that moves one product at one location. */
export const checkGoods = async (world, { locationId, batches, qty }) => {
    await p.permitAt(world, locationId);
    p.checkBatches(batches, qty);
};
