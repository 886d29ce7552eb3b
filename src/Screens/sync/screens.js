import Review from "./Review";
import SyncStatus from "./SyncStatus";

export default [
    { name: "SyncStatus", component: SyncStatus },
    { name: "Review", component: Review, permission: "manageBusiness" },
];
