import Locations from "./Locations";
import MemberEdit from "./MemberEdit";
import Team from "./Team";

const permission = "manageBusiness";

export default [
    { name: "Team", component: Team, permission },
    { name: "MemberEdit", component: MemberEdit, permission },
    { name: "Locations", component: Locations, permission },
];
