import { codeOwners } from "../../Database/products/codes.js";
import { codesOf, withoutCodes } from "../../Rules/products/codes.js";
import { mustFind } from "../act.js";
import { saveProduct } from "./products.js";

/** An archived product still holds its codes, so it lets go of those that another product has. */
export const archiveRefusedProduct = async (shop, id) => {
    const product = await mustFind(shop.db, "product", id);
    const owners = await codeOwners(
        shop.db,
        codesOf(product).map(({ key }) => key),
    );
    const taken = new Set([...owners].filter(([, ids]) => ids.length > 1).map(([key]) => key));
    return saveProduct(shop, { id, archived: true, ...withoutCodes(product, taken) });
};
