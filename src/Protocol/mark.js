/** The header that every reply of this server carries. A gateway's or a captive portal's lacks it. */
export const SERVER_MARK = "shop-pos";
