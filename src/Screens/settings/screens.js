import BusinessDetails from "./BusinessDetails";
import DeleteBusiness from "./DeleteBusiness";
import Plan from "./Plan";
import Settings from "./Settings";

const permission = "manageBusiness";

export default [
    { name: "Settings", component: Settings, permission: "useSettings" },
    { name: "BusinessDetails", component: BusinessDetails, permission },
    { name: "Plan", component: Plan, permission },
    { name: "DeleteBusiness", component: DeleteBusiness, permission },
];
