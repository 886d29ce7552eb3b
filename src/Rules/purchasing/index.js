import delivery from "./delivery.js";
import order from "./order.js";
import supplierReturn from "./supplierReturn.js";

export const documents = [delivery, supplierReturn];

export const rows = [order];
