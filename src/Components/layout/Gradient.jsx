import LinearGradient from "react-native-linear-gradient";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

const Gradient = props => <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;

export default Gradient;
