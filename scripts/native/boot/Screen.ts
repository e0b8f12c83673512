interface Node {
  name: string;
  props: Record<string, unknown>;
  /** React's own record of the view, to which events are addressed. */
  handle: unknown;
  children: Node[];
}

type Dispatch = (handle: unknown, event: string, payload: object) => void;

const PRIORITY = { discrete: 1, continuous: 2, default: 3, idle: 4 };

const flatten = (nodes: Node[]): Node[] =>
  nodes.flatMap((node) => [node, ...flatten(node.children)]);

const copy = (node: Node, children: Node[], props?: object): Node => ({
  ...node,
  props: { ...node.props, ...props },
  children: [...children],
});

/** Stands in for React Native's renderer: it keeps the tree of views, and lays nothing out. */
export class Screen {
  private root: Node[] = [];
  private dispatch?: Dispatch;

  readonly uiManager = {
    createNode: (
      _tag: number,
      name: string,
      _root: number,
      props: Node['props'] | null,
      handle: unknown,
    ): Node => ({ name, props: props ?? {}, handle, children: [] }),
    cloneNodeWithNewProps: (node: Node, props: object) =>
      copy(node, node.children, props),
    cloneNodeWithNewChildren: (node: Node) => copy(node, []),
    cloneNodeWithNewChildrenAndProps: (node: Node, props: object) =>
      copy(node, [], props),
    appendChild: (parent: Node, child: Node) => parent.children.push(child),
    createChildSet: (): Node[] => [],
    appendChildToSet: (set: Node[], child: Node) => set.push(child),
    completeRoot: (_root: number, set: Node[]) => (this.root = set),
    registerEventHandler: (dispatch: Dispatch) => (this.dispatch = dispatch),
    dispatchCommand(): void {},
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => PRIORITY.default,
  };

  texts(): string[] {
    return flatten(this.root)
      .filter(({ name }) => name === 'RCTRawText')
      .map(({ props }) => String(props.text));
  }

  /** False if no view has this label. */
  press(label: string): boolean {
    const view = flatten(this.root).find(
      ({ props }) => props.accessibilityLabel === label,
    );
    if (view) this.dispatch?.(view.handle, 'topClick', {});
    return view !== undefined;
  }
}
