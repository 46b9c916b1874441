export type Routes = {
  Connect: undefined;
  LiveView: undefined;
  Analysis: undefined;
  Album: undefined;
  Editor: { captureId: string };
  Video: { captureId: string };
  Playback: { captureId: string };
  Reports: undefined;
  ReportBuilder: { reportId: string };
  CapturePicker: { reportId: string };
  Guide: undefined;
  GuidePage: { page: 'connecting' | 'measuring' | 'emissivity' | 'reports' };
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends Routes {}
  }
}
