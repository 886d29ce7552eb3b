import { act, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import { AppState } from "react-native";
import BarcodeCamera from "../../src/Device/BarcodeCamera";
import { useCodeOutput as useAndroidOutput } from "../../src/Device/phone/useCodeOutput.android";
import PhotoCamera from "../../src/Device/PhotoCamera";
import { pickPhoto } from "../../src/Device/photos";
import { cachedFiles, leaveInCache } from "./hardware/fileSystem";
import { cameraFactory, photo } from "./hardware/nitro";
import { services } from "./hardware/services";

jest.mock("react-native-nitro-modules", () => require("./hardware/nitro"));
jest.mock("react-native-vision-camera/src/views/Camera", () => ({ Camera: "Camera" }));

const back = { position: "back" };
const front = { position: "front" };
const withCameras = (devices, allowed = true) => {
    cameraFactory.devices = devices;
    cameraFactory.requestCameraPermission.mockResolvedValue(allowed);
};
const camera = () => waitFor(() => screen.UNSAFE_getByType("Camera").props, { timeout: 20_000 });

test("the scanner reports frames that hold text, and rests in the background", async () => {
    const onCodes = jest.fn();
    withCameras([front, back]);
    render(<BarcodeCamera onCodes={onCodes} />);
    const { device, isActive, outputs } = await camera();
    expect([device, isActive]).toEqual([back, true]);

    outputs[0].onObjects([]);
    outputs[0].onObjects([{ value: undefined }, { value: "5000112637922" }]);
    expect(onCodes.mock.calls).toEqual([[["5000112637922"]]]);

    act(() => AppState.addEventListener.mock.lastCall[1]("background"));
    expect((await camera()).isActive).toBe(false);
});

test("Android's scanner gives the text of each code", () => {
    const onFrame = jest.fn();
    renderHook(() => useAndroidOutput(onFrame)).result.current.onBarcodeScanned([
        { rawValue: "96385074" },
    ]);
    expect(onFrame.mock.calls).toEqual([[["96385074"]]]);
});

test.each([
    ["denied", [back], false],
    ["missing", [], true],
])("a %s camera is reported and not started", async (reason, devices, allowed) => {
    const onUnavailable = jest.fn();
    withCameras(devices, allowed);
    render(<BarcodeCamera onUnavailable={onUnavailable} />);
    await waitFor(() => expect(onUnavailable.mock.calls).toEqual([[reason]]));
    expect(screen.UNSAFE_queryByType("Camera")).toBeNull();
});

test("a photo is downscaled in memory, with a front camera if there is no other", async () => {
    const ref = createRef();
    withCameras([front]);
    render(<PhotoCamera ref={ref} />);
    expect((await camera()).device).toBe(front);
    expect(atob(await ref.current.takePhoto())).toBe("jpg 768x1024 75");
    expect(photo.dispose).toHaveBeenCalled();
});

describe("picking a photo", () => {
    const answer = reply =>
        services.ImagePicker.launchImageLibrary.mockImplementationOnce((options, done) =>
            done(reply),
        );

    test.each([
        ["image/jpg", "as picked"],
        ["image/png", "jpg 1024x512 75"],
    ])("%s becomes a JPEG and leaves no file", async (type, content) => {
        const uri = `file://${leaveInCache("picked", "as picked")}`;
        answer({ assets: [{ uri, type, width: 1024, height: 512 }] });
        expect(atob(await pickPhoto())).toBe(content);
        expect(cachedFiles()).toEqual([]);
    });

    test("tells dismissal from failure", async () => {
        answer({ didCancel: true });
        expect(await pickPhoto()).toBeNull();
        answer({ errorCode: "others", errorMessage: "Unsupported file type" });
        await expect(pickPhoto()).rejects.toMatchObject({ code: "photoUnreadable" });
    });
});
