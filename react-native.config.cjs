// Receipt printers are reached by Bluetooth Classic on Android and by Bluetooth Low Energy on iOS.
module.exports = {
    dependencies: {
        "react-native-ble-manager": { platforms: { android: null } },
        "react-native-bluetooth-classic": { platforms: { ios: null } },
    },
};
