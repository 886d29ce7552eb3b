/** A browser hears keys without a field: see hardwareKeys. */
const ScannerField = () => null;

export default ScannerField;
