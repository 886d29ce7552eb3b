// Everything here is made up. Prices are in cents; phones are in the range kept for fiction.

export const MAIN = "Market Street";
export const BRANCH = "Riverside";

const product = (name, unit, cost, price, demand, more) => ({
    name,
    unit,
    cost,
    price,
    demand,
    ...more,
});
const keeps = shelfDays => ({ shelfDays, taxable: false });
const staple = { taxable: false };

/** `demand` is how often it is picked, against the others. One with `shelfDays` tracks expiry. */
export const CATALOGUE = {
    Groceries: [
        product("Long-grain rice 5 kg", "pcs", 640, 899, 8, staple),
        product("Sunflower oil 1 L", "pcs", 310, 449, 7, staple),
        product("White sugar 1 kg", "pcs", 115, 179, 7, staple),
        product("Plain flour 2 kg", "pcs", 185, 279, 5, staple),
        product("Red lentils, loose", "kg", 210, 340, 4, { ...staple, weighed: true }),
        product("Spaghetti 500 g", "pcs", 85, 149, 6, staple),
        product("Chopped tomatoes 400 g", "pcs", 62, 115, 6, staple),
        product("Ground coffee 250 g", "pcs", 395, 649, 4, { ...staple, runsOut: true }),
        product("Saffron 1 g", "pcs", 720, 1199, 0, staple),
    ],
    "Dairy and bakery": [
        product("Whole milk 1 L", "pcs", 95, 145, 10, keeps(21)),
        product("Plain yoghurt 500 g", "pcs", 130, 219, 5, keeps(28)),
        product("Cheddar 400 g", "pcs", 340, 529, 4, keeps(150)),
        product("Eggs, tray of 30", "pcs", 520, 749, 6, keeps(35)),
    ],
    Drinks: [
        product("Still water 1.5 L", "pcs", 38, 89, 10),
        product("Still water, case of 12", "pcs", 456, 899, 3),
        product("Cola 330 ml", "pcs", 48, 110, 9),
        product("Mango juice 1 L", "pcs", 145, 259, 5, { shelfDays: 180 }),
        product("Black tea, 100 bags", "pcs", 240, 399, 4),
    ],
    Household: [
        product("Laundry powder 2 kg", "pcs", 510, 799, 4),
        product("Dish soap 750 ml", "pcs", 135, 249, 4, { runsOut: true }),
        product("Toilet roll, pack of 9", "pcs", 380, 599, 5),
        product("AA batteries, pack of 4", "pcs", 190, 399, 2),
        product("Storm lantern", "pcs", 950, 1699, 0),
    ],
    "Health and care": [
        product("Paracetamol 500 mg, 16 tablets", "pcs", 70, 199, 4, { shelfDays: 540 }),
        product("Toothpaste 100 ml", "pcs", 140, 275, 3, { runsOut: true }),
        product("Bar soap", "pcs", 45, 99, 5),
    ],
};

const contact = (name, person, line, area, more) => ({
    name,
    person,
    phone: `+1202555${String(line).padStart(4, "0")}`,
    area,
    ...more,
});

/** `paysEvery` is the days between a customer's payments. Without it they pay at the till. */
export const CUSTOMERS = [
    contact("Hilltop Café", "Amara Okafor", 101, "Old Town", {
        paysEvery: 14,
        creditLimit: 60_000,
        email: "amara@hilltop.example",
        address: "4 Summit Road",
    }),
    contact("Sunrise Guest House", "Daniel Reyes", 102, "Riverside", {
        paysEvery: 28,
        creditLimit: 100_000,
        email: "accounts@sunrise.example",
        address: "18 Ferry Lane",
    }),
    contact("Mama Rosa's Kitchen", "Rosa Bianchi", 103, "Market", { paysEvery: 7, termsDays: 14 }),
    contact("Green Valley School", "Mr Adeyemi", 104, "North End", {
        paysEvery: 45,
        opening: 21_500,
        email: "office@greenvalley.example",
    }),
    contact("Station Kiosk", "Imran Malik", 105, "Station", {
        paysEvery: Infinity,
        termsDays: 14,
        creditLimit: 50_000,
        notes: "Promised to pay after the holidays.",
    }),
    contact("Joseph Mwangi", null, 106, "Old Town", { paysEvery: 50, termsDays: 7 }),
    contact("Priya Raman", null, 107, "Riverside", { paysEvery: 10 }),
    contact("Blue Door Bakery", "Léa Moreau", 108, "Market", { paysEvery: 21, opening: 8400 }),
    contact("Chen Wei", null, 109, "North End"),
    contact("Fatima Haddad", null, 110, "Old Town", { opening: -2500 }),
    contact("Grace Thompson", null, 111, "Station"),
    contact("Samuel Ortiz", null, 112, "Riverside"),
];

export const SUPPLIERS = [
    contact("Harbour Wholesale", "Nadia Petrova", 150, "Docks", {
        supplies: ["Groceries", "Drinks"],
        email: "orders@harbour.example",
        address: "Unit 7, Pier Estate",
    }),
    contact("Meadow Dairy", "Tom Eriksen", 151, "Valley Farms", {
        supplies: ["Dairy and bakery"],
        termsDays: 7,
    }),
    contact("Brightline Distributors", "Kofi Mensah", 152, "Industrial Park", {
        supplies: ["Household", "Health and care"],
        paidBy: "transfer",
        email: "sales@brightline.example",
    }),
];

/** Each is paid every `every` days, at every location. */
export const EXPENSES = [
    { category: "Rent", amount: 32_000, every: 30, method: "transfer" },
    { category: "Wages", amount: 7500, every: 7, method: "cash" },
    { category: "Utilities", amount: 5800, every: 30, method: "card", note: "Power and water" },
    { category: "Transport", amount: 1400, every: 11, method: "cash", note: "Van fuel" },
];
