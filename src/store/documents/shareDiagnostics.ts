import { i18n } from '../../i18n/i18n';
import { showNotice } from '../feedback/feedbackThunks';
import type { AppThunk } from '../types';

/** Shares the error log as text for a developer to read, so it is not translated. */
export function shareDiagnostics(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { device, sharer } }) => {
    const lines = getState().documents.diagnostics.entries.map(
      ({ at, code }) => `${new Date(at).toISOString()} ${code}`,
    );
    try {
      await sharer.shareText(
        [`Snipling ${device.appVersion} (${device.platform})`, ...lines].join('\n'),
      );
    } catch {
      dispatch(showNotice(i18n.t('settings:diagnostics.shareFailed'), 'error'));
    }
  };
}
