import { getAccount, saveContact } from "../../src/Api/contacts/contacts.js";
import { fill, goTo, tap } from "./browser.js";
import { expectOnServer, group, pickFromSheet } from "./stockroom.js";

export const seedWithMill = async (app, business) => {
    const team = await app.seed(business);
    const { owner } = team;
    const mill = await saveContact(owner, { kind: "supplier", name: "Valley Mill" });
    const expectBalance = balance =>
        expectOnServer(owner, () => getAccount(owner, mill.id), { balance });
    return { team, owner, mill, expectBalance };
};

export const addLine = async (page, name, qty) => {
    await tap(page, "Add a product");
    await pickFromSheet(page, name);
    await fill(group(page, name), "Quantity", qty);
};

export const chooseMill = async page => {
    await tap(page, "Supplier");
    await pickFromSheet(page, "Valley Mill");
};

export const openDelivery = async (page, name = "Valley Mill") => {
    await goTo(page, "Inventory");
    await tap(page, "Deliveries");
    await page.getByRole("button", { name }).click();
};

export const question = page => page.getByRole("alertdialog").or(page.getByRole("dialog")).last();
