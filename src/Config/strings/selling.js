export default {
    scanner: {
        denied: "The camera is not allowed. Type the barcode, or allow the camera in the device's settings.",
        missing: "No camera is available. Type the barcode instead.",
        type: "Type a barcode",
        use: "Enter",
        close: "Close the scanner",
    },
};
