/** Why the paywall opens, which chooses its subtitle. */
export type PaywallReason = 'trials' | 'report' | 'ar' | 'upgrade';

/** Dimensions in millimeters that an AR scan passes to the item editor. */
export type MeasuredSize = { lengthMm: number; widthMm: number; heightMm: number };

/** The address of every screen. Route files under src/app read the same parameters. */
export const routes = {
  cargo: () => '/',
  fleet: () => '/fleet',
  plans: () => '/plans',
  folder: (folderId: string) => ({ pathname: '/folder/[folderId]', params: { folderId } }),
  /** With `folderId`, the library adds to that folder. */
  library: (params: { folderId?: string } = {}) => ({ pathname: '/library', params }),
  /** Edits `itemId`, or creates an item in `folderId`, or in the library without either. */
  itemEditor: (params: { folderId?: string; itemId?: string } & Partial<MeasuredSize>) => ({
    pathname: '/item',
    params,
  }),
  importCargo: (folderId: string, source: 'paste' | 'csv') => ({
    pathname: '/folder/[folderId]/import',
    params: { folderId, source },
  }),
  scanDocument: (folderId: string) => ({
    pathname: '/folder/[folderId]/scan',
    params: { folderId },
  }),
  measureBox: (folderId: string) => ({
    pathname: '/folder/[folderId]/measure',
    params: { folderId },
  }),
  planSetup: (folderId: string) => ({ pathname: '/folder/[folderId]/setup', params: { folderId } }),
  /** Edits `vehicleId`, or creates an own vehicle, as a copy of `templateId` if that is set. */
  vehicleEditor: (params: { vehicleId?: string; templateId?: string } = {}) => ({
    pathname: '/vehicle',
    params,
  }),
  planResult: (planId: string) => ({ pathname: '/plan/[planId]', params: { planId } }),
  viewer: (planId: string, loadIndex = 0) => ({
    pathname: '/plan/[planId]/viewer',
    params: { planId, loadIndex },
  }),
  driverList: (planId: string, loadIndex: number) => ({
    pathname: '/plan/[planId]/driver-list',
    params: { planId, loadIndex },
  }),
  exportPlan: (planId: string) => ({ pathname: '/plan/[planId]/export', params: { planId } }),
  /** `fileIndex` refers to a file that the system handed to the app. */
  openPlanFile: (fileIndex: number) => `/open-plan?fileIndex=${fileIndex}`,
  paywall: (reason: PaywallReason) => ({ pathname: '/paywall', params: { reason } }),
};
