import { createRecogniser } from "../headings.js";

const TAX = "tax|vat|gst|iva|tva|ppn";
const QTY = "( (qty|quantity|count|level|balance))?";
const PACK = "(pack|carton|case|box)( \\d+)?";
const EACH = "( (each|per (unit|item|piece|pc)))?";

// For each field, the headings that name it, the best first.
const HEADINGS = {
    name: [
        "(item|product|article|medicine|drug|goods) (name|title)|name of (the )?(item|product)",
        "names?|title|nombre|nome|nom|nama( (barang|produk))?|jina|الاسم|اسم (المنتج|الصنف)|नाम|பெயர்",
        "items?|products?|articles?|articulo|produ(cto|it|to|kt)|artikel|designation|medicine|drug|goods|particulars",
        "description|descripcion|descricao",
    ],
    variant: ["(variation|variant)( name)?", "option (\\d value|value \\d)|opcion \\d valor"],
    handle: ["(url )?handle"],
    sku: [
        "sku( (code|id|no))?",
        "(item|product|stock|article) (code|no|number)|code|codigo|ref(erence|erencia)?|plu|kode( barang)?",
    ],
    barcode: [
        "bar ?codes?( (no|number|1))?|codigo de barras?|code barres?|الباركود",
        "(gtin|ean|upc|isbn)( (code|a|ean|upc|\\d+))?|(other|further|extra|alternate) bar ?codes?|bar ?code \\d",
    ],
    category: [
        "(reporting )?category( name)?|categori[ae]|kategorie?|الفئة",
        "categories|group|department|dept|cf category",
    ],
    unit: [
        "(base|usage|selling) unit|unit( (of measure(ment)?|and precision))?|uom|unidad|unite|unidade|satuan|الوحدة",
        "unit name",
    ],
    price: [
        `(selling|sell|retail|regular) (price|rate)${EACH}|precio de venta|prix de vente|preco de venda|harga jual|سعر البيع`,
        `(unit |default )?price${EACH}|precio( por defecto)?|prix|preco|preis|harga|bei|السعر`,
        "sales? (price|rate)|sp|pvp",
        "rate|retail",
        "(default )?mrp|rrp",
    ],
    cost: [
        `((default )?unit |average |avg )?cost( price)?${EACH}|coste|costo|cout|custo|التكلفة`,
        `(purchase|buying|buy) (price|rate|cost)${EACH}|cp|precio de compra|prix d achat|preco de custo|harga (beli|modal)|سعر الشراء`,
    ],
    stock: [
        `((stock|qty|quantity) )?(on|in) hand${QTY}|(current|closing|available) (stock|qty|quantity)${QTY}|((qty|quantity|units) )?in stock`,
        `(stock|inventory)${QTY}|qty|quantity|en inventario|existencias?|cantidad|quantite|quantidade|estoque|stok|الكمية`,
        `(opening|initial) (stock|qty|quantity)${QTY}`,
    ],
    expiry: ["(expiry|expiration|exp)( date)?|expires( on)?|best before|use by|caducidad|validade"],
    reorderLevel: [
        "re ?order( (level|point|at))?|(low|min|minimum) (stock|qty|quantity)( (qty|quantity|level|alert))?|stock alert count|existencias bajas",
    ],
    taxRate: [`(intra state )?(${TAX}) (rate|percent(age)?)`, `${TAX}|inter state tax rate`],
    // A column such as `Tax - "GST" (8%)` is told by the rate in its heading.
    taxColumn: [],
    taxCode: ["(hsn|sac|hsn sac)( (code|no))?|tax code"],
    taxable: ["(is )?taxable|taxed|charge tax|vatable"],
    includesTax: ["inclusive of tax|tax (inclusive|included)|(price )?includes tax"],
    tracksStock: [
        "tracks? (stock|inventory|quantity)|(stock )?tracked|inventory tracker|seguir el inventario",
    ],
    tracksExpiry: ["tracks? expiry"],
    archived: ["(is )?(archived|inactive|discontinued)"],
    active: ["(is )?active|status"],
    secondUnit: ["(secondary|second) unit"],
    conversion: ["conversion( (rate|factor))?"],
    packName: ["pack( \\d+)? name"],
    packSize: [`${PACK} (size|qty|quantity)|(units|pcs|pieces|qty) per ${PACK}`],
    packPrice: [`${PACK} price|price per ${PACK}`],
    packBarcode: [`${PACK} bar ?code`],
};

/** What a column can hold, the commonest first. */
export const FIELDS = [
    ...new Set(["name", "price", "cost", "stock", "barcode", "sku", ...Object.keys(HEADINGS)]),
];

export const recognise = createRecogniser(HEADINGS, /^(variant|item|product) /);
