import sale from "./sale.js";
import saleReturn from "./saleReturn.js";

export const documents = [sale, saleReturn];

export const rows = [];
