import Reports from "./Reports";

export default [{ name: "Reports", component: Reports, permission: "seeReports" }];
