export interface ReportJob {
  readonly step: 'drawing' | 'printing' | 'uploading' | 'linking' | 'deleting';
  /** Progress from 0 to 1; undefined if indeterminate. */
  readonly fraction?: number;
}

export type ReportStep = (step: ReportJob['step'], fraction?: number) => void;

export type ReportOperation = (id: string, reportStep: ReportStep) => Promise<void>;
