import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_POINTS as margin } from '@/lib/documents/page';
import { deviceRegion } from './deviceLocale';
import { fileAt, files } from './files';
import type { Printer } from './ports';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'CL', 'CO', 'CR', 'DO', 'GT', 'NI', 'PA', 'PH', 'SV', 'VE'];
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

export const printer: Printer = {
  async print(name, html) {
    const paper = LETTER_REGIONS.includes(deviceRegion() ?? '') ? LETTER : A4;
    // iOS takes its margins from here, Android from the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Android would scale the text by the system's font size. Expo Go lets no app read the printed file.
    const { uri, base64: pdf } = await printToFileAsync({
      html,
      ...paper,
      margins,
      textZoom: 100,
      base64: true,
    });
    if (!pdf) throw new Error('The PDF came back empty');
    // expo-print picks a random name, and the share sheet shows it.
    const named = fileAt({ folder: 'documents', name });
    named.create({ overwrite: true });
    named.write(pdf, { encoding: 'base64' });
    const printed = new File(uri);
    if (printed.exists) printed.delete();
    return { name, html, pdf };
  },

  share: ({ name }) => files.share({ folder: 'documents', name }),
};
