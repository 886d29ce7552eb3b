import { DeviceError } from "./DeviceError.js";

const failure = (code, message) => cause => new DeviceError(code, message, cause);

export const noBluetooth = failure("noBluetooth", "This device has no Bluetooth.");
export const bluetoothOff = failure("bluetoothOff", "Bluetooth is off.");
export const bluetoothRefused = failure("bluetoothRefused", "The app may not use Bluetooth.");
export const notAPrinter = failure("notAPrinter", "That device is not a known kind of printer.");
export const printerForgotten = failure("printerForgotten", "The printer must be picked again.");
export const printerUnreachable = failure("printerUnreachable", "The printer does not answer.");
export const printerDropped = failure("printerDropped", "The printer stopped answering.");
