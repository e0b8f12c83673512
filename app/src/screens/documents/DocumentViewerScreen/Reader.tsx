import { parseQuery, type LibraryDocument } from '@hunting/core/documents';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { PdfView } from '../../../components/documents/PdfView';
import type { PdfViewHandle } from '../../../components/documents/PdfView/types';
import {
  IconButton,
  KeyboardAware,
  Notice,
  Row,
  useSheet,
} from '../../../components/ui';
import { SEARCH_DEBOUNCE_MS } from '../../../constants/timing';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import { AboutSheet } from './AboutSheet';
import { ContentsSheet } from './ContentsSheet';
import { FindBar } from './FindBar';
import { GoToPageSheet } from './GoToPageSheet';
import { Notices } from './Notices';
import { PageBar } from './PageBar';
import { styles } from './styles';
import { TextPage } from './TextPage';
import type { OpenCopy } from './useOpenCopy';
import {
  READING_STYLE,
  useDocumentText,
  usePagesWith,
  usePlace,
} from './useReading';

const { viewer } = strings.documents;
const PAGE_ZOOM_STEP = 1.5;
const TEXT_SCALE = { step: 0.2, least: 0.8, most: 2 };

interface Props {
  document: LibraryDocument;
  replacement?: LibraryDocument;
  open: OpenCopy;
  /** Where a link or a search hit leads. Without it, where the reader left off. */
  start: { page?: number; find?: string };
}

export function Reader({
  document,
  replacement,
  open,
  start,
}: Props): ReactElement {
  const { onPhone, uri } = open;
  const navigation = useAppNavigation();
  const [place, setPlace] = usePlace(onPhone.id);
  const [style, setStyle] = usePreference(READING_STYLE);
  const text = useDocumentText(onPhone);
  const [contents, goToPage, about] = [useSheet(), useSheet(), useSheet()];
  const [undrawable, setUndrawable] = useState(false);

  const pdf = useRef<PdfViewHandle>(null);
  const [page, setPage] = useState(() =>
    Math.min(
      Math.max(Math.trunc(start.page || place.page), 1),
      onPhone.page_count,
    ),
  );
  const pageNow = useRef(page);
  const firstPage = useCallback(() => pageNow.current, []);
  const onError = useCallback(() => setUndrawable(true), []);
  const onPageChange = useCallback((shown: number) => {
    pageNow.current = shown;
    setPage(shown);
  }, []);
  const goTo = useCallback(
    (wanted: number) => {
      onPageChange(wanted);
      pdf.current?.goTo(wanted);
    },
    [onPageChange],
  );
  useEffect(
    () => setPlace((before) => ({ ...before, page })),
    [setPlace, page],
  );

  const [typed, setTyped] = useState(start.find);
  const [settled] = useDebounce(typed ?? '', SEARCH_DEBOUNCE_MS);
  const finding = typed !== undefined;
  const query = useMemo(
    () => (finding ? parseQuery(settled) : null),
    [finding, settled],
  );
  const hits = usePagesWith(onPhone, settled);

  // Recognised text may be misread, so its hits show the page's picture until text is asked for.
  const pageText = text?.pages[page - 1];
  const recognised = text?.recognised?.includes(page) ?? false;
  const [textAskedOn, setTextAskedOn] = useState<number>();
  const hitOnScan =
    query !== null &&
    (pageText === '' || (recognised && (hits?.includes(page) ?? true)));
  const asText = style.asText && (!hitOnScan || textAskedOn === page);
  function switchView(): void {
    setTextAskedOn(page);
    setStyle({ ...style, asText: !asText });
  }

  useEffect(() => pdf.current?.mark?.(query), [query, asText]);
  useEffect(() => {
    const nearest = hits?.find((hit) => hit >= pageNow.current) ?? hits?.[0];
    if (nearest !== undefined && nearest !== pageNow.current) goTo(nearest);
  }, [hits, goTo]);

  const openAbout = useRef(about.open).current;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <>
          {onPhone.searchable && (
            <IconButton
              variant="header"
              icon={finding ? 'magnify-close' : 'magnify'}
              label={finding ? viewer.closeFind : viewer.find}
              onPress={() => setTyped(finding ? undefined : '')}
            />
          )}
          <IconButton
            variant="header"
            icon="dots-vertical"
            label={viewer.about}
            onPress={openAbout}
          />
        </>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, onPhone.searchable, finding, openAbout]);

  function zoom(direction: 1 | -1): void {
    if (!asText) return pdf.current?.zoomBy(PAGE_ZOOM_STEP ** direction);
    const { step, least, most } = TEXT_SCALE;
    setStyle({
      ...style,
      textScale: Math.min(
        most,
        Math.max(least, style.textScale + step * direction),
      ),
    });
  }

  const bookmarks = place.bookmarks.filter(
    (marked) => marked <= onPhone.page_count,
  );
  const bookmarked = bookmarks.includes(page);
  const toggleBookmark = (): void =>
    setPlace((before) => ({
      ...before,
      bookmarks: bookmarked
        ? before.bookmarks.filter((marked) => marked !== page)
        : [...before.bookmarks, page].sort((a, b) => a - b),
    }));

  const outline = text?.outline ?? [];
  return (
    <KeyboardAware>
      <Notices document={document} replacement={replacement} />
      {finding && (
        <FindBar
          typed={typed}
          onType={setTyped}
          query={query}
          hits={hits}
          page={page}
          recognised={recognised}
          pageText={asText ? undefined : pageText}
          goTo={goTo}
        />
      )}
      <View style={styles.fill}>
        {undrawable && !asText && (
          <Notice tone="danger" message={viewer.unreadable} />
        )}
        {asText ? (
          pageText !== undefined && (
            <TextPage
              key={`${page} ${settled}`}
              text={pageText}
              headings={outline
                .filter((entry) => entry.page === page)
                .map(({ title }) => title)}
              recognised={recognised}
              query={query}
              scale={style.textScale}
            />
          )
        ) : (
          <PdfView
            ref={pdf}
            uri={uri}
            label={onPhone.title}
            firstPage={firstPage}
            onPageChange={onPageChange}
            onError={onError}
          />
        )}
        <Row style={styles.zoom}>
          <IconButton
            variant="floating"
            icon="minus"
            label={viewer.zoomOut}
            onPress={() => zoom(-1)}
          />
          <IconButton
            variant="floating"
            icon="plus"
            label={viewer.zoomIn}
            onPress={() => zoom(1)}
          />
        </Row>
      </View>
      <PageBar
        page={page}
        pages={onPhone.page_count}
        bookmarked={bookmarked}
        asText={asText}
        goTo={goTo}
        onContents={contents.open}
        onPosition={goToPage.open}
        onBookmark={toggleBookmark}
        onSwitchView={switchView}
      />
      <ContentsSheet
        sheet={contents}
        outline={outline}
        bookmarks={bookmarks}
        page={page}
        goTo={goTo}
      />
      <GoToPageSheet sheet={goToPage} pages={onPhone.page_count} goTo={goTo} />
      <AboutSheet sheet={about} document={document} open={open} />
    </KeyboardAware>
  );
}
