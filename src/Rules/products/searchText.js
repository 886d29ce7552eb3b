import { searchText } from "../search.js";

export const productSearchText = ({ name, sku, barcode, barcodes, packs }) =>
    searchText([name, sku, barcode, ...barcodes, ...packs.map(pack => pack.barcode)]);
