import {
  memo,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { styles } from './styles';
import { clampZoom, ZOOM, type PdfViewProps } from './types';

const FIT_WIDTH = 0;
const UNSEEN_STEP = 0.001;

export const PdfView = memo(function PdfView({
  ref,
  uri,
  firstPage,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const pdf = useRef<PdfRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  const [asked, ask] = useState(() => ({ page: firstPage(), scale: 1 }));
  const shown = useRef({ ...asked });
  const loaded = useRef(false);

  useImperativeHandle(ref, () => ({
    goTo(page) {
      shown.current.page = page;
      if (loaded.current) pdf.current?.setPage(page);
      else ask({ ...shown.current });
    },
    // iOS goes back to the `page` prop whenever any prop changes, so both are sent.
    zoomBy(factor) {
      const scale = clampZoom(shown.current.scale * factor);
      // A pinch leaves the prop as it was, and the same value is not sent again.
      shown.current.scale = scale === asked.scale ? scale + UNSEEN_STEP : scale;
      ask({ ...shown.current });
    },
  }));

  return (
    <Pdf
      ref={pdf}
      source={source}
      trustAllCerts={false}
      page={asked.page}
      scale={asked.scale}
      minScale={ZOOM.least}
      maxScale={ZOOM.most}
      fitPolicy={FIT_WIDTH}
      style={styles.pages}
      onLoadComplete={() => {
        loaded.current = true;
      }}
      onPageChanged={(page) => {
        shown.current.page = page;
        onPageChange(page);
      }}
      onScaleChanged={(scale) => {
        shown.current.scale = scale;
      }}
      onError={onError}
    />
  );
});
