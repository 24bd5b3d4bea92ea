import type { DocumentPickerAsset } from 'expo-document-picker';

export const bytesOf = async ({ file }: DocumentPickerAsset): Promise<Uint8Array> =>
  new Uint8Array(await new Response(file).arrayBuffer());
