export const importOtherScreens = () => import("./otherScreens");
