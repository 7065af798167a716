import { Platform } from 'react-native';
import type { PhotoServices } from '../services/PhotoServices';
import { iCloudContainer } from './iCloudContainer';
import { phoneImageResizer } from './phoneImageResizer';
import { PhoneMediaStore } from './PhoneMediaStore';
import { phonePhotoPicker } from './phonePhotoPicker';

export function createPhotoServices(): PhotoServices {
  const container = Platform.OS === 'ios' ? iCloudContainer : null;
  return {
    imageResizer: phoneImageResizer,
    mediaStore: new PhoneMediaStore(phoneImageResizer, container),
    photoPicker: phonePhotoPicker,
  };
}
