import Adjust from "./Adjust";
import Convert from "./Convert";
import Inventory from "./Inventory";
import StockCount from "./StockCount";
import Transfer from "./Transfer";

const permission = "manageStock";

export default [
    { name: "Inventory", component: Inventory },
    { name: "Adjust", component: Adjust, permission },
    { name: "Transfer", component: Transfer, permission },
    { name: "Convert", component: Convert, permission },
    { name: "StockCount", component: StockCount, permission },
];
