import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../../i18n/formatters';
import { useServices } from '../ServicesContext';

export function useFormatters(): Formatters {
  const { device } = useServices();
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language, device.getLocaleSettings()), [device, language]);
}
