// Plain walks of what is drawn. The library's queries are too slow to ask of every screen at each step.
import { act, screen } from 'expo-router/testing-library';
import { settle } from './open-app';

export const OFFLINE = "You're offline — changes can't be saved";
export const TOO_SLOW = 'The server is taking too long to answer.';

function findAll(scope, matches, found = []) {
  if (scope.props && matches(scope.props, scope.type)) found.push(scope);
  scope.children?.forEach((child) => findAll(child, matches, found));
  return found;
}

const everything = () => ({ children: [screen.toJSON()].flat() });

export const sheets = (scope = everything()) => findAll(scope, (_props, type) => type === 'Modal');

/** The topmost sheet, or else the screen. */
const inFront = (scope = everything()) => sheets(scope).at(-1) ?? scope;

// Icons are text too, which doesn't scale.
export const texts = (scope = inFront()) =>
  findAll(scope, (props, type) => type === 'Text' && props.allowFontScaling !== false).map(
    ({ children }) => (children ?? []).filter((child) => typeof child === 'string').join(''),
  );

export const nameOf = (node) =>
  node.props['aria-label'] ?? node.props.accessibilityLabel ?? texts(node).join(' ');

export const withRole = (role) =>
  findAll(inFront(), (props) => (props.role ?? props.accessibilityRole) === role);

export const skeletons = () => withRole('progressbar').filter((bar) => nameOf(bar) === 'Loading');

export const enabledButtons = () =>
  withRole('button').filter(({ props }) => props.onClick && !props.accessibilityState?.disabled);

export const textFields = () =>
  findAll(
    inFront(),
    ({ readOnly, role }, type) => type === 'TextInput' && !readOnly && role !== 'searchbox',
  );

export async function press(name) {
  const button = enabledButtons().findLast((candidate) => nameOf(candidate) === name);
  if (!button) throw new Error(`No "${name}" to press among: ${texts().join(' | ')}`);
  act(() => void button.props.onClick({}));
  await settle();
}
