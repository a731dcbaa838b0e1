import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';

/** Half an inch. Android takes its margin from the HTML's `@page` rule. */
const IOS_PAGE_PADDING_POINTS = 36;
/** The library never settles on iOS when the web view fails to load. */
const RENDER_TIMEOUT_MS = 30_000;

/** On iOS a concurrent call would replace the first call's HTML and promise. */
let isRendering = false;

/** Resolves a US Letter PDF as base64. `pageColor` is a 7-character hex colour. */
export async function renderPdf(
  html: string,
  pageColor: string,
): Promise<string> {
  if (isRendering) {
    throw new Error('renderPdf was called while another call is pending');
  }
  isRendering = true;

  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
  });
  try {
    const rendering = generatePDF({
      html,
      // Names only the temporary file; the share call sets the visible name.
      fileName: 'report',
      base64: true,
      ...(Platform.OS === 'ios' && {
        padding: IOS_PAGE_PADDING_POINTS,
        bgColor: pageColor,
      }),
    });
    const {base64} = await Promise.race([rendering, timeout]);
    if (!base64) {
      throw new Error('generatePDF resolved an empty base64 value');
    }
    return base64;
  } finally {
    clearTimeout(timeoutId);
    isRendering = false;
  }
}
