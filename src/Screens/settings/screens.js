import BusinessDetails from "./BusinessDetails";
import DeleteBusiness from "./DeleteBusiness";
import Plan from "./Plan";
import Settings from "./Settings";
import SyncStatus from "./SyncStatus";

const permission = "manageBusiness";

export default [
    { name: "Settings", component: Settings },
    { name: "SyncStatus", component: SyncStatus },
    { name: "BusinessDetails", component: BusinessDetails, permission },
    { name: "Plan", component: Plan, permission },
    { name: "DeleteBusiness", component: DeleteBusiness, permission },
];
