import { atLocation } from "../../Components";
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
    { name: "Deliveries", component: atLocation(Deliveries), permission: "seeSuppliers" },
    { name: "Delivery", component: Delivery, permission: "seeSuppliers" },
    { name: "Receive", component: atLocation(Receive), permission },
    { name: "SupplierReturn", component: atLocation(SupplierReturn), permission },
    { name: "Orders", component: Orders, permission },
    { name: "Order", component: Order, permission },
    { name: "OrderEdit", component: atLocation(OrderEdit), permission },
    { name: "Restock", component: atLocation(Restock), permission },
];
