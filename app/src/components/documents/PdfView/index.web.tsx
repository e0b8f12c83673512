import type { Query } from '@hunting/core/documents';
import type { PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { loadPdfJs, VENDOR } from './pdfJs';
import { styles } from './styles';
import { markTextLayer } from './textMarks';
import { clampZoom, type PdfViewProps } from './types';

const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto' } as const;
/** At a desk, a page as wide as the window is too large to read. */
const WIDEST_FIT = 1.25;

export const PdfView = memo(function PdfView({
  ref,
  uri,
  label,
  firstPage,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const open = useRef<{ viewer: PDFViewer; fit: number }>(null);

  const search = useRef<{ query: Query | null; revealed: boolean }>({
    query: null,
    revealed: false,
  });

  /** Scrolls once to the page's first mark, as soon as the page has been drawn. */
  const reveal = useCallback(() => {
    const page = open.current?.viewer.currentPageNumber;
    const mark = container.current?.querySelector(
      `[data-page-number="${page}"] mark`,
    );
    if (!mark || search.current.revealed) return;
    search.current.revealed = true;
    mark.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, []);

  useImperativeHandle(ref, () => ({
    goTo(page) {
      if (open.current) open.current.viewer.currentPageNumber = page;
      search.current.revealed = false;
      reveal();
    },
    mark(query) {
      search.current = { query, revealed: false };
      for (const layer of container.current?.querySelectorAll('.textLayer') ??
        [])
        markTextLayer(layer, query);
      reveal();
    },
    zoomBy(factor) {
      if (!open.current) return;
      const { viewer, fit } = open.current;
      viewer.currentScale =
        fit * clampZoom((viewer.currentScale / fit) * factor);
    },
  }));

  useEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;

    async function show(element: HTMLDivElement): Promise<void> {
      const { pdfjsLib, pdfjsViewer } = await loadPdfJs();
      if (signal.aborted) return;
      const eventBus = new pdfjsViewer.EventBus();
      const options = {
        container: element,
        eventBus,
        removePageBorders: true,
        annotationMode: pdfjsLib.AnnotationMode.ENABLE,
        annotationEditorMode: pdfjsLib.AnnotationEditorType.DISABLE,
        enableAutoLinking: false,
        abortSignal: signal,
      };
      const viewer = new pdfjsViewer.PDFViewer(options);
      const resizing = new ResizeObserver(() => {
        if (!open.current || element.clientWidth === 0) return;
        const zoom = viewer.currentScale / open.current.fit;
        viewer.currentScaleValue = 'page-width';
        open.current.fit = Math.min(viewer.currentScale, WIDEST_FIT);
        viewer.currentScale = open.current.fit * zoom;
      });
      eventBus.on('pagesinit', () => {
        viewer.currentScaleValue = 'page-width';
        viewer.currentScale = Math.min(viewer.currentScale, WIDEST_FIT);
        viewer.currentPageNumber = firstPage();
        open.current = { viewer, fit: viewer.currentScale };
        resizing.observe(element);
        eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) =>
          onPageChange(pageNumber),
        );
      });
      eventBus.on(
        'textlayerrendered',
        ({ pageNumber }: { pageNumber: number }) => {
          const layer = element.querySelector(
            `[data-page-number="${pageNumber}"] .textLayer`,
          );
          if (layer) markTextLayer(layer, search.current.query);
          reveal();
        },
      );
      const loading = pdfjsLib.getDocument({
        url: uri,
        standardFontDataUrl: `${VENDOR}standard_fonts/`,
        wasmUrl: VENDOR,
        useWasm: false,
        isEvalSupported: false,
      });
      signal.addEventListener('abort', () => {
        resizing.disconnect();
        open.current = null;
        void loading.destroy();
      });
      viewer.setDocument(await loading.promise);
    }

    if (container.current)
      show(container.current).catch(() => signal.aborted || onError());
    return () => closing.abort();
  }, [uri, firstPage, onPageChange, onError, reveal]);

  return (
    <View style={styles.pages}>
      <div
        ref={container}
        style={SCROLLER}
        role="document"
        aria-label={label}
        tabIndex={0}
      >
        <div className="pdfViewer" />
      </div>
    </View>
  );
});
