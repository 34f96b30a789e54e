import regular from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import medium from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import bold from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';

/** Wear OS draws text in Roboto, so the preview does too: lines then break about where they would on a watch. */
export function loadTypeface(): void {
  for (const [weight, address] of Object.entries({ 400: regular, 500: medium, 700: bold })) {
    const face = new FontFace('Roboto', `url(${address})`, { weight, display: 'swap' });
    document.fonts.add(face);
    void face.load();
  }
}
