import type { AreaDefinition } from './areaDefinition';

export type TestDriveRoutes = {
  TestDrive: { modelId?: string } | undefined;
  Bookings: undefined;
};

export const testDriveArea: AreaDefinition<TestDriveRoutes> = {
  screens: {},
};
