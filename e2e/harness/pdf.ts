import jsQR from 'jsqr';

const RENDER_SCALE = 1.5;

/** The part of pdf.js's factory that renders in Node, which it leaves untyped. */
interface CanvasFactory {
  create(
    width: number,
    height: number,
  ): { canvas: HTMLCanvasElement; context: CanvasRenderingContext2D };
}

/** Renders the first page of a PDF, and reads its text, its size in points and its QR code. */
export async function readPdf(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const page = await document.getPage(1);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const { canvas, context } = (document.canvasFactory as CanvasFactory).create(
    viewport.width,
    viewport.height,
  );
  await page.render({ canvas, viewport }).promise;
  const { data, width, height } = context.getImageData(
    0,
    0,
    canvas.width,
    canvas.height,
  );
  const { items } = await page.getTextContent();
  const size = page.view.slice(2).map(Math.round);
  await document.destroy();

  return {
    size,
    text: items.map(item => ('str' in item ? item.str : '')).join(' '),
    qrCodeText: jsQR(data, width, height)?.data,
  };
}
