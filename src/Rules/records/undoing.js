/** These can be undone from a later day on, as a bounced cheque is. */
const CAN_BOUNCE = ["payment", "writeOff", "note"];

/** Whether a void or reversal takes its target out of the target's own day, as if it had never been. */
export const leavesOwnDay = ({ mistake, target }) => mistake || !CAN_BOUNCE.includes(target.kind);
