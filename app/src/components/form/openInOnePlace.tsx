import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useSession } from '../../context';
import { tellOtherTabs, watchOtherTabs } from '../../helpers/storage/otherTabs';
import { createSignal } from '../../helpers/signal';
import { strings } from '../../i18n';
import { EmptyState, Screen } from '../ui';

const opened = createSignal<string>();

/**
 * For a form that keeps a draft. Two copies of it would write over each other's draft and
 * submit under one id, so the one opened last takes over, in this tab or another.
 */
export function openInOnePlace<
  Props extends { route: { name: string; params?: object } },
>(Editor: ComponentType<Props>): ComponentType<Props> {
  return function OpenInOnePlace(props: Props): ReactElement {
    const { name, params = {} } = props.route;
    const { accountId } = useSession();
    const form = `editor/${accountId}/${name}/${'id' in params ? String(params.id) : 'new'}`;
    const [displaced, setDisplaced] = useState(false);

    useEffect(() => {
      if (displaced) return undefined;
      opened.emit(form);
      tellOtherTabs(form);
      const giveWay = (other: string): void => {
        if (other === form) setDisplaced(true);
      };
      const stops = [opened.listen(giveWay), watchOtherTabs(giveWay)];
      return () => stops.forEach((stop) => stop());
    }, [displaced, form]);

    if (!displaced) return <Editor {...props} />;
    const { title, message, action } = strings.queue.openedElsewhere;
    return (
      <Screen>
        <EmptyState
          title={title}
          message={message}
          action={{ label: action, onPress: () => setDisplaced(false) }}
        />
      </Screen>
    );
  };
}
