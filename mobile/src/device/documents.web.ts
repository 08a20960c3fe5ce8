import { getDocumentAsync } from 'expo-document-picker';
import type * as phone from './documents';

export const pickDocument: typeof phone.pickDocument = async (mimeTypes = ['*/*']) => {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, file } : null;
};
