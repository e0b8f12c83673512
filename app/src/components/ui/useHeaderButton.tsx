import { useLayoutEffect, type ComponentProps } from 'react';
import { useAppNavigation } from '../../helpers/ui/navigation';
import { useStableHandler } from '../../hooks/ui/useStableHandler';
import { IconButton } from './IconButton';

export function useHeaderButton(
  button: Omit<ComponentProps<typeof IconButton>, 'variant' | 'style'>,
): void {
  const { icon, label, disabled } = button;
  const navigation = useAppNavigation();
  const onPress = useStableHandler(button.onPress);
  useLayoutEffect(() => {
    const props = { icon, label, disabled, onPress };
    navigation.setOptions({
      headerRight: () => <IconButton variant="header" {...props} />,
    });
  }, [navigation, icon, label, disabled, onPress]);
}
