import { useState, type ReactElement, type ReactNode } from 'react';
import { strings } from '../../../i18n';
import { PhotoViewer } from '../PhotoViewer';
import { ServerImage } from '../ServerImage';
import { Row, Touchable } from '../../ui';
import { styles } from './styles';

interface Props {
  /** An unsent photo goes by the path that it will have: see `photoPathsOf`. */
  paths: readonly string[];
  /** False leaves nothing on the device, for photos that staff only look at. */
  keep?: boolean;
}

export function PhotoTiles({
  paths,
  keep,
  onPress,
  children,
}: Props & {
  onPress: (index: number) => void;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row wrap align="stretch">
      {paths.map((path, index) => (
        <Touchable
          key={path}
          aria-label={strings.photos.numbered(index + 1, paths.length)}
          onPress={() => onPress(index)}
          style={styles.tile}
        >
          <ServerImage path={path} keep={keep} thumbnail style={styles.photo} />
        </Touchable>
      ))}
      {children}
    </Row>
  );
}

/** A record's photos. A tap opens the full-screen viewer. */
export function PhotoGrid({ paths, keep }: Props): ReactElement | null {
  const [viewed, setViewed] = useState<number | null>(null);
  if (paths.length === 0) return null;
  return (
    <>
      <PhotoTiles paths={paths} keep={keep} onPress={setViewed} />
      <PhotoViewer
        paths={paths}
        keep={keep}
        index={viewed}
        onChange={setViewed}
      />
    </>
  );
}
