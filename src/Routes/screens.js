import activity from "../Screens/activity/screens";
import contacts from "../Screens/contacts/screens";
import home from "../Screens/home/screens";
import money from "../Screens/money/screens";
import products from "../Screens/products/screens";
import purchasing from "../Screens/purchasing/screens";
import reports from "../Screens/reports/screens";
import selling from "../Screens/selling/screens";
import settings from "../Screens/settings/screens";
import stock from "../Screens/stock/screens";
import team from "../Screens/team/screens";

export const SCREENS = [
    home,
    contacts,
    selling,
    products,
    stock,
    purchasing,
    money,
    reports,
    activity,
    team,
    settings,
].flat();
