/** Uncaught errors are reported automatically. */
export interface CrashReportsService {
  /** Records a non-fatal error. Its message must hold no personal data. */
  recordError(error: Error): void;
}
