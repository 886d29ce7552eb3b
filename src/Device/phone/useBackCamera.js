import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { VisionCamera } from "react-native-vision-camera";

const findCamera = async () => {
    const allowed =
        VisionCamera.cameraPermissionStatus === "authorized" ||
        (await VisionCamera.requestCameraPermission());
    if (!allowed) return { reason: "denied" };
    const cameras = await VisionCamera.createDeviceFactory();
    const device = cameras.getDefaultCamera("back") ?? cameras.cameraDevices[0];
    return device ? { device } : { reason: "missing" };
};

/** Props for vision-camera's Camera, or null until there is a camera that may be used. */
export const useBackCamera = onUnavailable => {
    const [device, setDevice] = useState(null);
    const [appState, setAppState] = useState(AppState.currentState);
    const report = useEffectEvent(reason => onUnavailable(reason));

    useEffect(() => {
        let mounted = true;
        findCamera()
            .catch(() => ({ reason: "missing" }))
            .then(found => {
                if (!mounted) return;
                if (found.device) setDevice(found.device);
                else report(found.reason);
            });
        const subscription = AppState.addEventListener("change", setAppState);
        return () => {
            mounted = false;
            subscription.remove();
        };
    }, []);

    if (!device) return null;
    return {
        device,
        isActive: appState !== "background",
        enableNativeTapToFocusGesture: true,
        onError: () => onUnavailable("missing"),
    };
};
