export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 393, height: 852 },
  phoneLandscape: { width: 852, height: 393 },
  tablet: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
};

export type ViewportName = keyof typeof VIEWPORTS;

export const SAFE_AREA_INSETS = {
  smallPhone: { top: 20, bottom: 0, left: 0, right: 0 },
  phone: { top: 59, bottom: 34, left: 0, right: 0 },
  phoneLandscape: { top: 0, bottom: 21, left: 59, right: 59 },
  tablet: { top: 24, bottom: 20, left: 0, right: 0 },
  tabletLandscape: { top: 24, bottom: 20, left: 0, right: 0 },
};
