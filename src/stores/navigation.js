import { createNavigationContainerRef } from "@react-navigation/native";

/** For code that runs outside any screen. */
export const navigationRef = createNavigationContainerRef();
