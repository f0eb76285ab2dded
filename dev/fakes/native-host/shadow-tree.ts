import { noop } from 'es-toolkit';

/** A native view, as React Native's renderer describes it to the platform. */
export type ShadowNode = Readonly<{ viewName: string; instanceHandle: object; children: ShadowNode[] }>;

type EventHandler = (instanceHandle: object, eventName: string, payload: object) => void;

const rootNodes = new Map<number, readonly ShadowNode[]>();
let handleEvent: EventHandler = noop;

export const MAP_VIEW_NAME = 'RNMapsMapView';

export function dispatchNativeEvent(node: ShadowNode, eventName: string, payload: object = {}): void {
  handleEvent(node.instanceHandle, eventName, payload);
}

function listDescendants(node: ShadowNode): ShadowNode[] {
  return [node, ...node.children.flatMap(listDescendants)];
}

export function listMountedNodes(rootTag: number, viewName: string): ShadowNode[] {
  return (rootNodes.get(rootTag) ?? []).flatMap(listDescendants).filter((node) => node.viewName === viewName);
}

function createNode(
  _tag: number,
  viewName: string,
  _rootTag: number,
  _props: object,
  instanceHandle: object,
): ShadowNode {
  const node = { viewName, instanceHandle, children: [] };
  // react-native-maps mounts no marker before this event.
  if (viewName === MAP_VIEW_NAME) setImmediate(() => dispatchNativeEvent(node, 'topMapReady'));
  return node;
}

function cloneWithoutChildren({ viewName, instanceHandle }: ShadowNode): ShadowNode {
  return { viewName, instanceHandle, children: [] };
}

/** The native half of React Native's renderer. It keeps the view tree, and lays out and draws nothing. */
export const FABRIC_UI_MANAGER = {
  createNode,
  cloneNodeWithNewProps: (node: ShadowNode): ShadowNode => node,
  cloneNodeWithNewChildren: cloneWithoutChildren,
  cloneNodeWithNewChildrenAndProps: cloneWithoutChildren,
  appendChild: (parent: ShadowNode, child: ShadowNode): void => void parent.children.push(child),
  createChildSet: (): ShadowNode[] => [],
  appendChildToSet: (nodes: ShadowNode[], child: ShadowNode): void => void nodes.push(child),
  completeRoot: (rootTag: number, nodes: ShadowNode[]): void => void rootNodes.set(rootTag, nodes),
  registerEventHandler(handler: EventHandler): void {
    handleEvent = handler;
  },
  dispatchCommand: noop,
};
