import { Businesses, SCREENS } from "./otherScreens";

// Metro runs a module's code when it is first used, which is here.
export const importOtherScreens = async () => ({ Businesses, SCREENS });
