import { readFileSync, readdirSync } from "node:fs";
import { previewOf } from "../support/importing.js";

const FOLDER = new URL("../../../shared/data/contacts/", import.meta.url);

// For each file: its new and its faulty rows, and details of its first contact.
const EXPECTED = {
    "John_Doe_ANDROID.vcf": [4, 2, { name: "Ñ Ñ Ñ Ñ Ñ", phone: "123456789" }],
    "John_Doe_IPHONE.vcf": [1, 0, { phone: "+19055551234", email: "john.doe@ibm.com" }],
    "gmail-list.vcf": [3, 0, { name: "Arnold Smith", email: "asmithk@gmail.com" }],
    "google_current.csv": [1, 0, { name: "ACME GmbH", person: "Anna Schmidt", area: "Berlin" }],
    "northwind-customers.csv": [91, 0, { address: "Obere Str. 57, Berlin, 12209, Germany" }],
    "northwind-suppliers.csv": [29, 0, { name: "Exotic Liquids", person: "Charlotte Cooper" }],
    "ospos_customers.csv": [1, 0, { name: "Bob Smith", phone: "+15855551111" }],
    "shopify_customers.csv": [2, 1, { name: "Acme Warehouse", person: "John Doe" }],
};

test.each(readdirSync(FOLDER))("%s imports, and only once", name => {
    const [added, faulty, first] = EXPECTED[name];
    const bytes = readFileSync(new URL(name, FOLDER));
    const shop = { currency: "USD", country: "US" };
    const { blocker, counts, rows } = previewOf(bytes, shop);
    const contacts = rows.filter(row => row.status === "new").map(row => row.contact);

    expect(blocker).toBeNull();
    expect(counts).toMatchObject({ new: added, existing: 0, faulty });
    expect(contacts[0]).toMatchObject(first);
    expect(JSON.stringify(contacts)).not.toMatch(/NULL|"opening"/);
    const again = previewOf(bytes, {
        ...shop,
        existing: contacts.map(contact => ({ ...contact, openings: [] })),
    });
    expect(again.counts).toMatchObject({ new: 0, existing: added, faulty });
});
