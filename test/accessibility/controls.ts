import { isHiddenFromAccessibility } from 'expo-router/testing-library';
import type { ReactTestInstance } from 'react-test-renderer';

const CONTROL_ROLES = ['button', 'link', 'tab', 'adjustable', 'checkbox', 'radio', 'switch'];
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

const WORD_PATTERN = /\p{L}{2}/u;
/** Missing values, ISO dates, camelCase and snake_case. */
const CODE_PATTERN = /\b(undefined|null|NaN|false)\b|\[object|\d{4}-\d{2}|[a-z][A-Z]|_/;

const isInput = ({ type }: ReactTestInstance) => String(type) === 'TextInput';

/** The pressables, adjustable charts and inputs under `root` that a screen reader can reach. */
export function listControls(root: ReactTestInstance) {
  return root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      (isInput(element) ||
        Boolean(
          element.props.onClick ?? element.props.onPress ?? element.props.onAccessibilityAction,
        )) &&
      !isHiddenFromAccessibility(element),
  );
}

export function listControlViolations(control: ReactTestInstance) {
  const {
    accessibilityRole,
    role = accessibilityRole,
    accessibilityLabel,
    accessibilityState,
  } = control.props;
  const label: string = control.props['aria-label'] ?? accessibilityLabel ?? '';
  const violations = [];
  if (!isInput(control) && !CONTROL_ROLES.includes(role)) violations.push('has no control role');
  if (!WORD_PATTERN.test(label) || CODE_PATTERN.test(label)) violations.push('has no human label');
  if (CHECKABLE_ROLES.includes(role) && typeof accessibilityState?.checked !== 'boolean') {
    violations.push('has no checked state');
  }
  return violations.map((violation) => `${role} "${label}" ${violation}`);
}
