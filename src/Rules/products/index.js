import category from "./category.js";
import product from "./product.js";
import productImport from "./productImport.js";

export const documents = [productImport];

export const rows = [product, category];
