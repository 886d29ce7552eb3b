/** A fault in the setup, worded for the person who runs the server and shown without a stack. */
export class OperatorError extends Error {
    name = "OperatorError";
}
