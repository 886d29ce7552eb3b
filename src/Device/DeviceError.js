/** A failure that screens tell apart by `code`; docs/phone.md lists the codes. */
export class DeviceError extends Error {
    constructor(code, message, cause) {
        super(message, { cause });
        this.name = "DeviceError";
        this.code = code;
    }
}
