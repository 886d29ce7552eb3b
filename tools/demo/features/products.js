import { strToU8 } from "fflate";
import { readImportFile, runImport } from "../../../src/Api/importing/importing.js";
import { savePriceLevel } from "../../../src/Api/selling/priceLevels.js";
import { ownBarcode } from "../setUp.js";

const PRICE_LIST = `Name,Price,Wholesale price,Pack name,Pack size,Pack price,Pack price (Wholesale),Pack barcode,Tax rate,Tracks stock
Cola 330 ml,,0.95,Carton,24,21.99,19.99,${ownBarcode(901)},,
"Paracetamol 500 mg, 16 tablets",,,Box,10,17.50,,${ownBarcode(902)},,
Long-grain rice 5 kg,,8.25,,,,,,,
Home delivery,3.00,,,,,,,0,no
Gift wrapping,variable,,,,,,,,no`;

/** An imported list adds packs, wholesale prices and two services. */
export const setUp = async ({ owner }) => {
    await savePriceLevel(owner, { name: "Wholesale" });
    const list = { name: "prices.csv", bytes: strToU8(PRICE_LIST), kind: "product" };
    await runImport(owner, { file: await readImportFile(owner, list) });
};
