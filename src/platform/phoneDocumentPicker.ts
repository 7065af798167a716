import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker, DocumentType } from '../services/DocumentPicker';
import { phoneFileSystem } from './phoneFileSystem';

/** The copy has a fixed name, so that no character of the user's file name reaches a path. */
const COPY_NAME = 'document';

/** Android filters by the type that the file's provider declares, which varies by origin. */
function getAcceptedTypes(type: DocumentType): string[] {
  if (Platform.OS === 'ios') {
    return type === 'zip' ? [types.zip] : ['public.text'];
  }
  return type === 'zip'
    ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream']
    : ['text/*', 'application/csv', types.xls, 'application/octet-stream'];
}

async function openPicker(type: DocumentType) {
  try {
    const [document] = await pick({ type: getAcceptedTypes(type) });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyDocument(sourceUri: string, destinationUri: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: sourceUri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // The library copies into a randomly named directory that nothing else would delete.
  const copyUri = decodeURIComponent(copy.localUri);
  await moveFile(copyUri, destinationUri);
  await unlink(copyUri.slice(0, -`/${COPY_NAME}`.length));
}

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocument(type) {
    const document = await openPicker(type);
    if (!document) {
      return null;
    }
    const uri = `${await phoneFileSystem.resetTemporaryDirectory('pickedDocument')}/${COPY_NAME}`;
    if (document.size === 0) {
      // On Android, `keepLocalCopy` reports an empty file as a failure.
      await phoneFileSystem.writeText(uri, '');
    } else {
      await copyDocument(document.uri, uri);
    }
    return { name: document.name ?? '', size: await phoneFileSystem.getFileSize(uri), uri };
  },
};
