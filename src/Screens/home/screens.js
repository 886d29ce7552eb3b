import Home from "./Home";

export default [{ name: "Home", component: Home }];
