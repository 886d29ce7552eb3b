import Activity from "./Activity";

export default [{ name: "Activity", component: Activity, permission: "seeActivity" }];
