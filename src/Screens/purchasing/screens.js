import Deliveries from "./Deliveries";
import Delivery from "./Delivery";
import Order from "./Order";
import OrderEdit from "./OrderEdit";
import Orders from "./Orders";
import Receive from "./Receive";
import Restock from "./Restock";
import SupplierReturn from "./SupplierReturn";

const permission = "manageStock";

export default [
    { name: "Deliveries", component: Deliveries, permission: "seeSuppliers" },
    { name: "Delivery", component: Delivery, permission: "seeSuppliers" },
    { name: "Receive", component: Receive, permission },
    { name: "SupplierReturn", component: SupplierReturn, permission },
    { name: "Orders", component: Orders, permission },
    { name: "Order", component: Order, permission },
    { name: "OrderEdit", component: OrderEdit, permission },
    { name: "Restock", component: Restock, permission },
];
