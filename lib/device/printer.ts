import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_POINTS as margin } from '@/lib/documents/page';
import { deviceRegion } from './deviceLocale';
import { files } from './files';
import type { Printer } from './ports';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'CL', 'CO', 'CR', 'DO', 'GT', 'NI', 'PA', 'PH', 'SV', 'VE'];
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

export const printer: Printer = {
  async print(name, html) {
    const paper = LETTER_REGIONS.includes(deviceRegion() ?? '') ? LETTER : A4;
    // iOS takes its margins from here, Android from the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const printed = new File((await printToFileAsync({ html, ...paper, margins })).uri);
    const pdf = await printed.base64();
    // expo-print picks a random name, and the share sheet shows it.
    await files.write({ folder: 'documents', name }, [await printed.bytes()]);
    printed.delete();
    return { name, html, pdf };
  },

  share: ({ name }) => files.share({ folder: 'documents', name }),
};
