import { atLocation } from "../../Components";
import Adjust from "./Adjust";
import Convert from "./Convert";
import Inventory from "./Inventory";
import Product from "./Product";
import StockCount from "./StockCount";
import Transfer from "./Transfer";
import UncostedSales from "./UncostedSales";

const permission = "manageStock";

export default [
    { name: "Inventory", component: atLocation(Inventory) },
    { name: "Product", component: atLocation(Product) },
    { name: "UncostedSales", component: UncostedSales, permission: "seeReports" },
    { name: "Adjust", component: atLocation(Adjust), permission },
    { name: "Transfer", component: atLocation(Transfer), permission },
    { name: "Convert", component: atLocation(Convert), permission },
    { name: "StockCount", component: atLocation(StockCount), permission },
];
