import Categories from "./Categories";
import ProductEdit from "./ProductEdit";
import Products from "./Products";

export default [
    { name: "Products", component: Products },
    { name: "ProductEdit", component: ProductEdit, permission: "manageProducts" },
    { name: "Categories", component: Categories, permission: "manageProducts" },
];
