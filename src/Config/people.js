/** An owner with no team and no staff has nobody to be told apart from. */
export const worksAlone = shop => shop.people.length < 2 && shop.can("manageBusiness");

/** Who made a record, for a receipt. Someone who works alone is left off until they give a name. */
export const nameOnPaper = (shop, doc) =>
    worksAlone(shop) && !shop.people[0]?.isNamed ? undefined : shop.nameOf(doc);
