import { useEffect } from "react";
import { create } from "zustand";
import { showFailure } from "../stores/failures";
import { navigationRef } from "../stores/navigation";
import { importOtherScreens } from "./importOtherScreens";

const useLoaded = create(() => ({}));

const areLoaded = () => "SCREENS" in useLoaded.getState();

export const loadOtherScreens = async () => {
    if (!areLoaded()) await importOtherScreens().then(useLoaded.setState, showFailure);
};

/** What otherScreens.js exports. It is empty until they have loaded, which starts after `waitMs`. */
export const useOtherScreens = waitMs => {
    useEffect(() => {
        const timer = setTimeout(loadOtherScreens, waitMs);
        return () => clearTimeout(timer);
    }, [waitMs]);
    return useLoaded();
};

/** For a tap that came before the screen that it opens had loaded. */
export const repeatOnceLoaded = async action => {
    if (areLoaded()) return;
    await loadOtherScreens();
    if (areLoaded()) navigationRef.dispatch(action);
};
