import {
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme';
import { FieldScroller } from '../FieldScroller';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ToastHost } from '../ToastHost';
import { afterClosingSheets, markClosing, markGone } from './closingSheets';
import { styles } from './styles';

const SLIDE_MS = 200;
/** iOS reports no dismissal of a modal that it never came to present. */
const DISMISSAL_DEADLINE_MS = 500;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** The sheet has gone: only now can iOS show a picker or the share sheet. */
  onHidden?: () => void;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** No side padding: for menu rows. */
  flush?: boolean;
  /** A fixed tall sheet whose content scrolls by itself, such as a `List`. */
  tall?: boolean;
  children?: ReactNode;
}

export function SheetFrame({
  visible,
  title,
  onClose,
  onHidden,
  footer,
  flush,
  tall,
  children,
}: SheetProps): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  const [hasTurn, setHasTurn] = useState(false);
  const open = visible && hasTurn;
  const onScreen = useRef(false);
  const deadline = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => {
    if (open) onScreen.current = true;
    else if (onScreen.current) markClosing(id);
  }, [open, id]);

  useEffect(() => {
    if (!visible) return;
    const cancel = afterClosingSheets(() => setHasTurn(true));
    return () => {
      cancel();
      setHasTurn(false);
    };
  }, [visible]);

  useEffect(
    () => () => {
      clearTimeout(deadline.current);
      markGone(id);
    },
    [id],
  );

  function handleGone(): void {
    clearTimeout(deadline.current);
    if (!onScreen.current) return;
    onScreen.current = false;
    markGone(id);
    onHidden?.();
  }

  const whenGone =
    Platform.OS === 'ios'
      ? {
          onDismiss: handleGone,
          onModalHide: () => {
            deadline.current = setTimeout(handleGone, DISMISSAL_DEADLINE_MS);
          },
        }
      : { onModalHide: handleGone };

  return (
    <Modal
      {...whenGone}
      isVisible={open}
      aria-label={title}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={1}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropTransitionOutTiming={SLIDE_MS}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.dock, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.top}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label={strings.common.close}
              onPress={onClose}
            />
          </View>
          {tall ? (
            <View style={[styles.tall, !flush && styles.content]}>
              {children}
            </View>
          ) : (
            <FieldScroller
              style={styles.scroller}
              contentContainerStyle={!flush && styles.content}
            >
              {children}
            </FieldScroller>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {open && <ToastHost />}
    </Modal>
  );
}
