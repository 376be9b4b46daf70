import jsQR from 'jsqr';
import type { PDFDocumentProxy } from 'pdfjs-dist';

const RENDER_SCALE = 1.5;

/** The part of pdf.js's factory that renders in Node, which it leaves untyped. */
interface CanvasFactory {
  create(
    width: number,
    height: number,
  ): {
    canvas: HTMLCanvasElement & { toBuffer(mimeType: 'image/png'): Buffer };
    context: CanvasRenderingContext2D;
  };
}

async function openPdf(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return getDocument({ data: new Uint8Array(bytes) }).promise;
}

async function renderPage(document: PDFDocumentProxy, pageNumber: number) {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const { canvas, context } = (document.canvasFactory as CanvasFactory).create(
    viewport.width,
    viewport.height,
  );
  await page.render({ canvas, viewport }).promise;
  return { page, canvas, context };
}

/** Returns each page of a PDF as a PNG. */
export async function renderPdfPages(bytes: Buffer) {
  const document = await openPdf(bytes);
  const images: Buffer[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const { canvas } = await renderPage(document, pageNumber);
    images.push(canvas.toBuffer('image/png'));
  }
  await document.destroy();
  return images;
}

/** Renders the first page of a PDF, and reads its text, its size in points and its QR code. */
export async function readPdf(bytes: Buffer) {
  const document = await openPdf(bytes);
  const { page, canvas, context } = await renderPage(document, 1);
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
