// One receipt printer, behind the native halves of react-native-bluetooth-classic (as its
// RNBluetoothClassicModule.java answers) and react-native-ble-manager (as its SwiftBleManager.swift does).
const ADDRESS = "66:22:B3:41:0F:9C";
const UUID = "D706A718-350E-35A3-1F35-A8EA823B0436";
const PACKET_BYTES = 182;

const asNew = () => ({
    allowed: true,
    radioOn: true,
    switchedOn: true,
    connected: false,
    /** The link drops once the printer has taken this many bytes. */
    dropsAt: Infinity,
    received: [],
    characteristics: [
        { service: "180a", characteristic: "2a29", properties: { Read: "Read" } },
        { service: "18f0", characteristic: "2af1", properties: { Write: "Write" } },
    ],
});

export const air = { ...asNew(), reset: () => Object.assign(air, asNew()) };

/** False if the link dropped before all of `bytes` had arrived. */
const take = bytes => {
    const room = air.dropsAt - air.received.length;
    air.received.push(...bytes.slice(0, room));
    air.connected = bytes.length <= room;
    return air.connected;
};

const refusal = code => Object.assign(new Error(code), { code });

const onAndroid =
    answer =>
    async (...args) => {
        if (!air.radioOn) throw refusal("BLUETOOTH_NOT_ENABLED");
        if (!air.allowed) throw new Error("SecurityException, which closes the app");
        return answer(...args);
    };

const bonded = (name, address, majorClass, type = "DUAL") => {
    return { name, address, id: address, bonded: true, type, deviceClass: { majorClass } };
};

const RNBluetoothClassic = {
    isBluetoothAvailable: async () => true,
    isBluetoothEnabled: async () => air.radioOn,
    requestBluetoothEnabled: jest.fn(async () => (air.radioOn = true)),
    getBondedDevices: onAndroid(() => [
        bonded("Earbuds", "00:11:22:33:44:55", 0x400),
        bonded("MPT-II", ADDRESS, 0x600, "CLASSIC"),
        bonded("Key finder", "00:11:22:33:44:66", 0x1f00, "LOW_ENERGY"),
    ]),
    connectToDevice: onAndroid(address => {
        if (address !== ADDRESS || !air.switchedOn) throw new Error("read failed, socket closed");
        air.connected = true;
        return bonded("MPT-II", ADDRESS, 0x600);
    }),
    disconnectFromDevice: onAndroid(() => {
        if (!air.connected) throw refusal("NOT_CURRENTLY_CONNECTED");
        air.connected = false;
        return true;
    }),
    writeToDevice: onAndroid((_, base64) => {
        if (!air.connected) throw refusal("NOT_CURRENTLY_CONNECTED");
        if (!take([...Buffer.from(base64, "base64")])) throw refusal("WRITE_FAILED");
        return true;
    }),
};

const listeners = { onDidUpdateState: new Set(), onStopScan: new Set() };
const listening = name => listener => {
    listeners[name].add(listener);
    return { remove: () => listeners[name].delete(listener) };
};
const emit = (name, data) => listeners[name].forEach(listener => listener(data));
const state = () => (air.allowed ? (air.radioOn ? "on" : "off") : "unauthorized");
let manager = null;

const writing =
    property =>
    (_, service, characteristic, bytes, _most, ...rest) => {
        const found = air.characteristics.find(
            one => one.service === service && one.characteristic === characteristic,
        );
        if (!Array.isArray(bytes) || bytes.length > PACKET_BYTES || !found.properties[property])
            throw new Error("The printer cannot take this write");
        const done = rest.at(-1);
        // CoreBluetooth never answers a write to a peripheral that has gone.
        if (air.connected) done(take(bytes) ? null : `Peripheral did disconnect: ${UUID}`);
    };

const BleManager = {
    onDidUpdateState: listening("onDidUpdateState"),
    onStopScan: listening("onStopScan"),
    isStarted: done => done(null, manager !== null),
    start(_, done) {
        manager = { settled: false };
        done();
    },
    checkState(done) {
        if (!manager) return;
        const now = manager.settled ? state() : "unknown";
        emit("onDidUpdateState", { state: now });
        done(now);
        manager.settled = true;
        if (now === "unknown") setImmediate(() => emit("onDidUpdateState", { state: state() }));
    },
    scan(_, done) {
        done();
        setImmediate(() => emit("onStopScan", { status: 10 }));
    },
    getDiscoveredPeripherals: done =>
        done(null, [
            { id: "1", name: "Television", advertising: {} },
            { id: "2", advertising: {} },
            { id: UUID, advertising: { localName: "MPT-II", serviceUUIDs: ["18f0"] } },
        ]),
    connect(id, _, done) {
        air.connected = id === UUID && air.switchedOn;
        // CoreBluetooth waits for ever for a peripheral that is not there.
        if (air.connected) done(null);
    },
    disconnect(_id, _force, done) {
        air.connected = false;
        done();
    },
    retrieveServices: (id, _, done) => done(null, { id, characteristics: air.characteristics }),
    getMaximumWriteValueLengthForWithoutResponse: (_, done) => done(null, PACKET_BYTES),
    write: writing("Write"),
    writeWithoutResponse: writing("WriteWithoutResponse"),
};

export const bluetooth = { RNBluetoothClassic, BleManager };
