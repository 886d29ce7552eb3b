// The hybrid objects behind vision-camera, its scanner and nitro-image, after their *.nitro.ts.

/** An image whose "JPEG" spells out how it was encoded. */
export const imageOf = (width, height) => ({
    width,
    height,
    resizeAsync: async (...size) => imageOf(...size),
    toEncodedImageDataAsync: async (format, quality) => ({
        buffer: Uint8Array.from(Buffer.from(`${format} ${width}x${height} ${quality}`)).buffer,
    }),
});

export const photo = { toImageAsync: async () => imageOf(1440, 1920), dispose: jest.fn() };

export const cameraFactory = {
    cameraPermissionStatus: "not-determined",
    devices: [],
    requestCameraPermission: jest.fn(),
    createDeviceFactory: async () => ({
        cameraDevices: cameraFactory.devices,
        addOnCameraDevicesChangedListener: () => ({ remove() {} }),
        getDefaultCamera: side => cameraFactory.devices.find(device => device.position === side),
    }),
    createObjectOutput: () => ({
        setOnObjectsScannedCallback(callback) {
            this.onObjects = callback;
        },
    }),
    createPhotoOutput: () => ({ capturePhoto: async () => photo }),
};

const hybridObjects = {
    CameraFactory: cameraFactory,
    BarcodeScannerFactory: { createBarcodeScannerOutput: options => options },
    ImageUtils: { thumbHashToBase64String() {}, thumbhashFromBase64String() {} },
    ImageFactory: { loadFromFileAsync: async () => imageOf(1024, 512) },
};

export const NitroModules = { createHybridObject: name => hybridObjects[name] ?? {} };
export const getHostComponent = name => name;
