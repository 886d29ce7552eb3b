import Import from "./Import";

export default [
    { name: "ContactImport", component: Import, permission: "editContacts" },
    { name: "ProductImport", component: Import, permission: "manageProducts" },
];
