import type { Ref } from 'react';
import type { View } from 'react-native';

/** A ref that names its view under a resting pointer. A phone has no pointer. */
export const tooltip: (text: string) => Ref<View> = () => null;
