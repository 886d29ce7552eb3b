import activity from "../Screens/activity/screens";
import contacts from "../Screens/contacts/screens";
import counter from "../Screens/counter/screens";
import home from "../Screens/home/screens";
import importing from "../Screens/importing/screens";
import money from "../Screens/money/screens";
import products from "../Screens/products/screens";
import purchasing from "../Screens/purchasing/screens";
import receipts from "../Screens/receipts/screens";
import reports from "../Screens/reports/screens";
import selling from "../Screens/selling/screens";
import settings from "../Screens/settings/screens";
import stock from "../Screens/stock/screens";
import sync from "../Screens/sync/screens";
import team from "../Screens/team/screens";

export const SCREENS = [
    home,
    contacts,
    selling,
    receipts,
    counter,
    products,
    importing,
    stock,
    purchasing,
    money,
    reports,
    activity,
    team,
    settings,
    sync,
].flat();
