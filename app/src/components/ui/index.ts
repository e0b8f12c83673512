export {
  failureMessage,
  failureTitle,
} from '../../api/transport/failureMessage';
export type { IconName } from '../../constants/icons';
export { toast } from '../../helpers/ui/toast';
export { Badge } from './Badge';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { Chip, ChipRow, Chips, type Choice } from './Chips';
export { EmptyState, type EmptyStateProps } from './EmptyState';
export { ErrorState, Placeholder } from './ErrorState';
export { Fact, MetaLine } from './Fact';
export { Header } from './Header';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { KeyboardAware } from './KeyboardAware';
export { KitProvider } from './KitProvider';
export { List, SectionTitle, type Section } from './List';
export { ListCell } from './List/ListCell';
export { Logo } from './Logo';
export { Divider, MenuRow } from './MenuRow';
export { Notice } from './Notice';
export { OfflineLabel } from './OfflineLabel';
export { ProgressBar } from './ProgressBar';
export { PlaceholderScreen, Screen } from './Screen';
export { SearchBar, useSearch } from './SearchBar';
export {
  confirm,
  confirmDiscard,
  Sheet,
  useSheet,
  useUnsavedInSheet,
  type SheetControl,
} from './Sheet';
export { useRecordSheet } from './Sheet/useRecordSheet';
export { SkeletonCards } from './Skeleton';
export { Row, Stack } from './Stack';
export { TapShield } from './TapShield';
export { Text } from './Text';
export { TopTabs } from './TopTabs';
export { Touchable } from './Touchable';
export { useHeaderButton } from './useHeaderButton';
