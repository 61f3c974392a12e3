import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useSurface } from '../text/surface';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** Whatever can be pressed. It shows the press, and is a button unless given another role. */
export function Touchable({ children, role = 'button', ...pressable }: TouchableProps): ReactNode {
  const { pressed } = useSurface();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={pressed}
      underlayColor={pressed}
      {...pressable}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
