import { i18n } from '../../i18n/i18n';
import { findSupportedLanguage } from '../../i18n/languages';
import { combineUnsubscribes, type Unsubscribe } from '../../services/Unsubscribe';
import type { AppThunk } from '../types';
import { watchSelector } from '../watchSelector';
import { selectPreferences } from './documentThunks';

/** Keeps the translations in the chosen language, or in the phone's when none is chosen. */
export function watchLanguage(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { device } }) => {
    function applyLanguage(): void {
      const language =
        selectPreferences(getState()).language ??
        findSupportedLanguage(device.getLocaleSettings().languageTags);
      if (language !== i18n.language) {
        void i18n.changeLanguage(language);
      }
    }

    return combineUnsubscribes([
      dispatch(watchSelector(state => selectPreferences(state).language, applyLanguage)),
      device.subscribeToResume(applyLanguage),
    ]);
  };
}
