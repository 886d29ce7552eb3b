import SyncStatus from "./SyncStatus";

export default [{ name: "SyncStatus", component: SyncStatus }];
