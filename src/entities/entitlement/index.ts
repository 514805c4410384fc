export * from './model/entitlement';
export * from './model/entitlementSlice';
