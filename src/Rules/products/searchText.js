import { searchText } from "../search.js";

export const productSearchText = ({ name, sku, barcode }) => searchText([name, sku, barcode]);
