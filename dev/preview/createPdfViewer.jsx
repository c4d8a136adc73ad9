const buildViewerHtml = (scriptDirectoryUrl, pdfUri) => `<!doctype html>
<body style="margin: 0; display: grid; gap: 8px">
<script type="module">
  import { getDocument } from '${scriptDirectoryUrl}/pdf.min.mjs';
  import '${scriptDirectoryUrl}/pdf.worker.min.mjs';

  const data = await (await fetch('${pdfUri}')).arrayBuffer();
  const pdf = await getDocument({ data }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const scale = (2 * devicePixelRatio * document.body.clientWidth) / page.view[2];
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: viewport.width, height: viewport.height, style: 'width: 100%' });
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    document.body.append(canvas);
  }
</script>`;

/** Draws with the dev server's PDF.js, because a headless or mobile browser embeds no PDF. */
export function createPdfViewer(serverUrl) {
  return function PdfViewer({ uri, backgroundColor }) {
    return (
      <iframe
        title="PDF"
        srcDoc={buildViewerHtml(`${serverUrl}/dev/pdfjs`, uri)}
        style={{ flex: 1, minHeight: 0, border: 0, backgroundColor }}
      />
    );
  };
}
