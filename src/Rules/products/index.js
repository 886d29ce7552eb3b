import category from "./category.js";
import product from "./product.js";

export const documents = [];

export const rows = [product, category];
