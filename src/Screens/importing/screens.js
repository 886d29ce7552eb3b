import ContactImport from "./ContactImport";

export default [{ name: "ContactImport", component: ContactImport, permission: "editContacts" }];
