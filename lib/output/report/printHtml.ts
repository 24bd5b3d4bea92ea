import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { outgoingFile } from '../outgoingFile';
import { MARGIN_PT } from './styles';

const A4_PT = { width: 595, height: 842 };

/**
 * Opens the one dialog of the system that both prints a PDF and saves it: the share sheet on iOS, and the print dialog
 * on Android.
 */
export async function printHtml(name: string, html: string): Promise<void> {
  // iOS ignores the page's own margins, and Android would scale its text with the phone's.
  const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
  const printed = await printToFileAsync({ html, ...A4_PT, margins, textZoom: 100 });
  const file = outgoingFile(`${name}.pdf`);
  await new File(printed.uri).move(file);
  await (Platform.OS === 'ios' ? shareAsync(file.uri, { UTI: 'com.adobe.pdf' }) : printAsync({ uri: file.uri }));
}
