export { useAction } from "./useAction";
export { useDateRange } from "./useDateRange";
export { useForm } from "./useForm";
export { useFormat } from "./useFormat";
export { useLeaveGuard } from "./useLeaveGuard";
export { useRecordId } from "./useRecordId";
export { useLocation, useLocationName, useShop, useSyncStatus } from "./useShop";
export { usePagedQuery, useShopQuery, useSteadyQuery } from "./useShopQuery";
