import { useDependencies } from '../context/DependenciesContext';
import { ApiError } from '../services/ApiError';

const INVALID_INPUT_STATUS = 422;

/** Returns a function that sends a handled failure to the crash reporter, unless the user's input caused it. */
export function useFailureReporter(
  operation: string,
): (error: unknown) => void {
  const { crashReporter } = useDependencies();
  return error => {
    if (!(error instanceof ApiError)) {
      crashReporter.captureError(error, { operation });
    } else if (error.status !== INVALID_INPUT_STATUS) {
      crashReporter.captureError(error, { operation, code: error.code });
    }
  };
}
