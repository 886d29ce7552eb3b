import { latinNumerals } from "../../../Rules/numerals.js";
import { headingWords, withPlainSigns } from "../headings.js";
import { recognise } from "./headings.js";

// What is particular to the item exports of other apps.

/** The headings that tell each app's export, and what its vague ones hold. */
const APPS = {
    shopify: {
        signs: [/^(url )?handle$/, /^title$/],
        fields: { type: "category", "custom product type": "category" },
    },
    square: {
        signs: [/^token$|^variation name$/, /^item name$/],
        fields: { "item type": "tracksStock" },
    },
    zoho: { signs: [/^item id$/, /^item name$/], fields: { "item type": "tracksStock" } },
    vyapar: { signs: [/^item name$/, /^sale price$/, /stock quantity$/] },
    loyverse: { signs: [/^handle$/, /^(sku|ref)$/] },
    shopPos: { signs: [/^tracks stock$/, /^tracks expiry$/] },
};

export const appOf = columns => {
    const words = columns.map(({ heading }) => headingWords(heading));
    const isTold = app => APPS[app].signs.every(sign => words.some(one => sign.test(one)));
    return Object.keys(APPS).find(isTold);
};

/** A heading's `{ field, rank }` in this app's export, if it means something only there. */
export const recogniseIn = (app, heading) => {
    const [, field] =
        Object.entries(APPS[app]?.fields ?? {}).find(
            ([words]) => words === headingWords(heading),
        ) ?? [];
    // Shopify's "Type" is the shop's own category, where "Product category" is from Shopify's list.
    return field && { field, rank: field === "category" ? -1 : Infinity };
};

/** The shop's name that ends a heading such as "In stock [Corner]". */
export const bracketed = heading => /^[^[]+\[(.+)\]$/.exec(heading)?.[1].trim();

/** The rate, in thousandths of a percent, that ends a heading such as `Tax - "GST" (8%)`. */
export const rateIn = heading => {
    const inside = /\(([^()]*[%\u066a][^()]*)\)$/.exec(latinNumerals(heading))?.[1];
    const digits = inside?.replace(/[%\u066a ]/g, "").replace(/[,\u066b]/, ".");
    return /^\d+(\.\d+)?$/.test(digits) ? Math.round(digits * 1000) : undefined;
};

/** Loyverse gives each shop four columns or more, so they mark its header in any language. */
export const hasShopColumns = cells => {
    const shops = cells
        .map(cell => bracketed(withPlainSigns(latinNumerals(String(cell)))))
        .filter(Boolean);
    return shops.length >= 4 && shops[0] === shops[3];
};

/**
 * The fields of a Loyverse export by their places, since it translates its headings, or null for any
 * other file. Three columns of Y and N fix the layout: sold by weight, track stock and for sale.
 */
export const loyverseFields = columns => {
    const isFlag = at => /^[YN]$/i.test(columns[at]?.example);
    const byWeight = [4, 5].find(isFlag);
    // Three options follow, each with a name and a value, and then perhaps a default price.
    const tracks = [byWeight + 11, byWeight + 12].find(isFlag);
    const shops = columns.map(({ heading }) => bracketed(heading));
    const firstShop = shops.findIndex(Boolean);
    const isWhole = tracks < firstShop && hasShopColumns(columns.map(({ heading }) => heading));
    if (!isWhole || !isFlag(firstShop)) return null;

    const fields = ["handle", "sku", "name", "category"];
    for (const option of [2, 4, 6]) fields[byWeight + option] = "variant";
    fields[byWeight + 7] = "price";
    Object.assign(fields, {
        [tracks - 4]: "cost",
        [tracks - 3]: "barcode",
        [tracks]: "tracksStock",
    });
    shops.forEach((shop, at) => {
        if (shop) fields[at] = [null, "price", "stock", "reorderLevel"][at - shops.indexOf(shop)];
    });
    // A known heading in another's place shows that a column has been deleted.
    const isMoved = ({ heading, at }) => (recognise(heading)?.field ?? fields[at]) !== fields[at];
    return columns.slice(2, 4).some(isMoved) ? null : fields;
};
