import Papa from "papaparse";
import { productDefaults } from "../../src/Rules/products/product.js";
import { previewOf, workbookOf } from "../support/importing.js";

const preview = (content, { products = [], room = Infinity, ...options } = {}) =>
    previewOf(content, {
        kind: "product",
        currency: "USD",
        existing: {
            products: products.map(one => ({ ...productDefaults, ...one })),
            categories: [],
            room,
        },
        ...options,
    });

/** What each row writes, with its category's name and the codes of its notes, or else its status. */
const outcomes = (content, options) => {
    const { rows, categories, blocker } = preview(content, options);
    expect(blocker).toBeNull();
    return rows.map(({ write, status, notes }) => {
        const codes = notes.map(note => note.code);
        if (!write) return [status, ...codes].join(" ");
        const { categoryId, ...patch } = write.patch;
        const stock = write.stock.map(({ qty }) => qty / 1000).join() || undefined;
        return {
            ...patch,
            category: categories.get(categoryId),
            stock,
            notes: codes.join() || undefined,
        };
    });
};

const asWorkbook = text => {
    const cell = value => (/^-?(0|[1-9]\d{0,13})(\.\d+)?$/.test(value) ? Number(value) : value);
    return workbookOf([{ rows: Papa.parse(text).data.map(row => row.map(cell)) }]);
};

const shopColumns = (shop, ...words) => words.map(word => `${word} [${shop}]`);
const LOYVERSE_ROWS = `
top,101,Top,Clothes,,N,Size,Small,,,,,4.125,4006381333931,,,Y,Y,9.00,12.000,5.000,Y,Y
top,102,,,,,,Large,,,,,5.00,4006381333931,,,,Y,variable,-1.000,,,
,,,,,,,,,,,,,,101,2.000,,,,,,,`;
const TOPS = [
    {
        name: "Top, Small",
        sku: "101",
        barcode: "4006381333931",
        category: "Clothes",
        price: 900,
        cost: 413,
        stock: "12",
        reorderLevel: 5000,
        taxRate: 7500,
    },
    {
        name: "Top, Large",
        sku: "102",
        category: "Clothes",
        cost: 500,
        taxRate: 7500,
        notes: "importStockBelowZero,importBarcodeTaken",
    },
    "skipped importNoNameOrPrice",
];
const MUGS = [
    {
        name: "Mug",
        sku: "M-1",
        barcode: "96385074",
        barcodes: ["5901234123457"],
        category: "Kitchen",
        price: 800,
        stock: "3",
    },
    {
        name: "Mug, Tall",
        category: "Kitchen",
        price: 900,
        taxable: false,
        tracksStock: false,
        notes: "importSkuTaken",
    },
    "skipped importNoNameOrPrice",
    { name: "Lamp", category: "Lamps", price: 100, archived: true },
];
const SHOPIFY_ROWS = `
mug,Mug,Home > Cups,Kitchen,Regular,'M-1,,3,8.00,9.50,true,96385074; ean:5901234123457,draft
mug,,,,Tall,M-1,,0,9.00,,false,,
mug,,,,,,,,,,,,
lamp,Lamp,Home > Lamps,,Default Title,,shopify,0,1.00,,true,,archived`;

test.each([
    [
        "Loyverse",
        `Handle,SKU,Name,Category,Description,Sold by weight,${[1, 2, 3].map(n => `Option ${n} name,Option ${n} value`)},Cost,Barcode,SKU of included item,Quantity of included item,Track stock,${shopColumns("A (1)", "Available for sale", "Price", "In stock", "Low stock")},"Modifier - ""Tip (10%)""","Tax - ""VAT"" (7.5%)"${LOYVERSE_ROWS}`,
        TOPS,
    ],
    [
        "Loyverse, in words that are all unknown",
        `${[..."กขคงจฉชซญดตถทนบปผ"]},${shopColumns("ร้าน", "ฝ", "พ", "ฟ", "ม")},"ย - ""ร""","ภาษี - ""ล"" (٪٧٫٥)"${LOYVERSE_ROWS}`,
        TOPS,
    ],
    [
        "Shopify, with its old headings",
        `Handle,Title,Product Category,Type,Option1 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Variant Taxable,Variant Barcode,Status${SHOPIFY_ROWS}`,
        MUGS,
    ],
    [
        "Shopify, with its new headings",
        `URL handle,Title,Product category,Type,Option1 value,SKU,Inventory tracker,Inventory quantity,Price,Price / International,Charge tax,Barcodes,Status${SHOPIFY_ROWS}`,
        MUGS,
    ],
    [
        "Square",
        `Token,Item Name,Variation Name,Categories,Price,Online Sale Price,Option Value 1,Current Quantity Hill St.,New Quantity Hill St.,Stock Alert Count Hill St.,Price Hill St.,Tax - State (6%),Tax - City (1.25%)
T1,Tea,Large,"Drinks > Hot, Offers",3.00,1.00,Large,1.250,9,2,3.50,Y,Y
T2,Tip,Regular,,variable,,,,,,,N,N`,
        [
            {
                name: "Tea, Large",
                category: "Hot",
                price: 350,
                stock: "1.25",
                reorderLevel: 2000,
                taxRate: 7250,
            },
            { name: "Tip", taxable: false },
        ],
    ],
    [
        "Zoho",
        `Item ID,Item Name,HSN/SAC,Rate,Intra State Tax Rate,Purchase Tax Percentage,Status,Usage unit,Purchase Rate,Opening Stock,Opening Stock Value,Stock On Hand,Item Type
1000000000000001,Flour,1101,USD 12.505,5.000000,9,Active,bag,USD 9.00,40,360,2.5000,Inventory
1000000000000002,Milling,,USD 1.00,,,Inactive,,USD -1.00,,,,Sales`,
        [
            {
                name: "Flour",
                taxCode: "1101",
                price: 1251,
                taxRate: 5000,
                unit: "bag",
                cost: 900,
                stock: "2.5",
                notes: "importPriceRounded",
            },
            {
                name: "Milling",
                price: 100,
                archived: true,
                tracksStock: false,
                notes: "importCostBelowZero",
            },
        ],
    ],
    [
        "Vyapar",
        `Item name*,Default Mrp,Sale price,Purchase price,Current stock quantity,Tax Rate,Inclusive Of Tax,Base Unit (x),Secondary Unit (y),Conversion Rate (n) (x = ny)
Soap,300,240,120,2.5,GST@18%,Y,BOX,PIECES,24
Dal,,90,,,Exempt,,KILOGRAMS,GRAMMES,1000`,
        [
            {
                ...{
                    name: "Soap",
                    unit: "PIECES",
                    price: 1000,
                    cost: 500,
                    stock: "60",
                    taxRate: 18_000,
                },
                packs: [expect.objectContaining({ name: "BOX", size: 24_000, price: 24_000 })],
                notes: "importPriceWithTax",
            },
            { name: "Dal", unit: "KILOGRAMS", price: 9000, taxRate: 0 },
        ],
    ],
])("reads an export of %s, as CSV and as XLSX", (_, text, expected) => {
    expect(outcomes(text)).toEqual(expected);
    expect(outcomes(asWorkbook(text))).toEqual(expected);
});

test("an export that a spreadsheet saved again keeps its figures", () => {
    const text =
        "Handle;SKU;Name;Cost;In stock ［A］;Tax （8％）\na;10.001;Pen;6,667;12,000;Y\n```";
    expect(outcomes(text)).toEqual([
        { name: "Pen", sku: "10001", cost: 667, stock: "12", taxRate: 8000 },
        "skipped importNoNameOrPrice",
    ]);
});

test("each shop's stock goes to the location that is chosen for it", () => {
    const text = "Name,Stock [Quay],Stock [market],Stock [Van]\nRice,1,2,4";
    const locations = [
        { id: "m", name: "Market" },
        { id: "h", name: "Home" },
    ];
    const stockOf = options => preview(text, { locations, ...options }).rows[0].write.stock;
    expect(preview(text, { locations }).questions.map(({ answer }) => answer)).toEqual([
        "h",
        "m",
        "none",
    ]);
    expect(stockOf({ "shop Van": "m" })).toMatchObject([
        { locationId: "h", qty: 1000 },
        { locationId: "m", qty: 6000 },
    ]);
});

test("what is unclear is asked or reported, and never guessed", () => {
    expect(preview("Name,Price (old),Price (new)\nRice,1,2").blocker.code).toBe(
        "importAskPriceColumn",
    );
    expect(preview("Name;Price\nRice;1.250").blocker.code).toBe("importAskDecimalMark");
    const rows = [
        "A,ask,,,",
        "B,1,3 boxes,,",
        "C,1,,0.16,",
        "D,-1,,,",
        "Total,9,,,",
        "E,1,3 pcs,16,5.90123E+12",
    ];
    expect(outcomes(`Name,Price,Stock,VAT,Barcode\n${rows.join("\n")}`)).toEqual([
        "faulty importNotAnAmount",
        "faulty importNotANumber",
        "faulty importNotARate",
        "faulty notNegative",
        "skipped importTotalRow",
        { name: "E", price: 100, stock: "3", taxRate: 16_000, notes: "importCodeShortened" },
    ]);
});

describe("a row and the shop's products", () => {
    const products = [
        {
            id: "r",
            name: "Rice",
            sku: "R1",
            barcode: "012345678905",
            price: 100,
            cost: 50,
            qty: 0,
            hasMoved: true,
        },
        { id: "o", name: "Oil", sku: "B7KQ-S0001", barcode: "96385074", price: 100, cost: 0 },
    ];
    const rowOf = cells => {
        const text = `Name,SKU,Barcode,Price,Cost,Stock\n${cells}`;
        return [
            preview(text, { products }).rows.at(-1).known?.id,
            outcomes(text, { products }).at(-1),
        ];
    };

    test.each([
        ["Rice,R1,,1,,", "r", "existing"],
        ["Rice 1 kg,R1,,2,0.9,7", "r", { name: "Rice 1 kg", price: 200, notes: "importHasMoved" }],
        ["Rice,,0012345678905,2,,", "r", { price: 200 }],
        ["Rice,77,012345678905,,,", "r", { sku: "77" }],
        ["Oil,,,,0.9,7", "o", { cost: 90, stock: "7" }],
        ["Palm oil,O2,96385074,,,", "o", { name: "Palm oil", sku: "O2" }],
        ["Oil,O2,,,,", undefined, { name: "Oil", sku: "O2" }],
        [
            "Tea,T1,012345678905,,,",
            undefined,
            { name: "Tea", sku: "T1", notes: "importBarcodeTaken" },
        ],
        ["Tea,,,1,,\nTEA,,,1,,", undefined, "existing importRepeated"],
        ["Tea,,,1,,\nTea,,,2,,", undefined, "check importNamesake"],
        ["Tea,T1,,1,,\nTea,t1,,2,,", undefined, "faulty importRepeatedProduct"],
    ])("%j", (cells, id, outcome) => {
        expect(rowOf(cells)).toEqual([id, outcome]);
    });

    test("only active products need room on the free plan", () => {
        const { counts } = preview("Name,Price,Archived\nA,1,\nB,1,\nC,1,yes\nOil,2,", {
            products,
            room: 1,
        });
        expect(counts).toMatchObject({ new: 2, noRoom: 1, changed: 1 });
    });
});
