import { decimal, type Decimal, type DecimalLike } from '../core';

export interface TreeNode {
  id: string;
  parentId: string | null;
}

/** Each account followed by its sub-accounts. Siblings keep the order that they came in. */
export function inTreeOrder<Node extends TreeNode>(
  nodes: readonly Node[],
): (Node & { depth: number })[] {
  const childrenOf = new Map<string | null, Node[]>();
  for (const node of nodes) {
    const siblings = childrenOf.get(node.parentId) ?? [];
    siblings.push(node);
    childrenOf.set(node.parentId, siblings);
  }
  const under = (parentId: string | null, depth: number): (Node & { depth: number })[] =>
    (childrenOf.get(parentId) ?? []).flatMap((node) => [
      { ...node, depth },
      ...under(node.id, depth + 1),
    ]);
  return under(null, 0);
}

/** Gives a function from an account's id to that id and those of all its parents. */
export function lineageIn(nodes: readonly TreeNode[]): (id: string) => string[] {
  const parents = new Map(nodes.map(({ id, parentId }) => [id, parentId]));
  const lineage = (id: string | null | undefined): string[] =>
    id ? [id, ...lineage(parents.get(id))] : [];
  return lineage;
}

/** Each account's own amounts plus those of its sub-accounts. One with neither is left out. */
export function rollUp(
  nodes: readonly TreeNode[],
  amounts: readonly { accountId: string; net: DecimalLike }[],
): Map<string, Decimal> {
  const lineageOf = lineageIn(nodes);
  const totals = new Map<string, Decimal>();
  for (const { accountId, net } of amounts) {
    for (const id of lineageOf(accountId)) totals.set(id, decimal(net).plus(totals.get(id) ?? 0));
  }
  return totals;
}
