import { useDescribeError } from '../../../api';
import { useToast } from '../../../components';
import { joinSentences } from '../../../text';

/** Returns mutation options that report a failure in a toast, for controls with no room for a notice. */
export function useErrorToast() {
  const showToast = useToast();
  const describeError = useDescribeError();
  return {
    onError(error: unknown) {
      const { message, hint } = describeError(error);
      showToast(joinSentences(message, hint), { tone: 'danger' });
    },
  };
}
