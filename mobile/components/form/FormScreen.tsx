import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useWarningOnClose } from '@/device/page';
import { useIsDesk } from '@/hooks';
import { Button } from '../controls/Button';
import type { Command } from '../controls/command';
import { Banner } from '../feedback/Banner';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Inline } from '../layout/Stack';
import { ReportUnsaved } from '../overlay/Sheet';
import { askToDiscard } from './discard';
import { MarkedFieldsNote } from './MarkedFieldsNote';
import type { ApiForm } from './useApiForm';

interface FormButtonsProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  /** The main button: Save, which submits, unless told otherwise. */
  submit?: Partial<Command>;
  /** A second button, such as "Save draft". */
  secondary?: Command | false;
}

/** A form's buttons, under any fault that no field shows. */
export function FormButtons<Values extends FieldValues>({
  form,
  submit,
  secondary,
}: FormButtonsProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {form.problem !== undefined && <Banner tone="bad" title={form.problem} />}
      <Inline>
        {secondary && <Button writes secondary disabled={form.pending} {...secondary} />}
        <Button
          writes
          grow
          label={t('save')}
          pending={form.pending}
          onPress={form.submit}
          {...submit}
        />
      </Inline>
    </>
  );
}

/** Asks before a screen is left with unsaved input. */
export function LeaveGuard<Values extends FieldValues>({ form }: { form: ApiForm<Values> }): null {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  useWarningOnClose(isDirty);
  usePreventRemove(isDirty, ({ data }) => {
    if (form.isSaved()) navigation.dispatch(data.action);
    else void askToDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  return null;
}

/** A form on a screen of its own. `footer`, such as live totals, stands above its buttons. */
export function FormScreen<Values extends FieldValues>({
  form,
  submit,
  secondary,
  footer,
  children,
  ...screen
}: FormButtonsProps<Values> & ScreenProps): ReactNode {
  const isWide = useIsDesk() && screen.width === 'widePage';
  const buttons = (
    <View style={isWide ? styles.sideBySide : styles.stacked}>
      {footer ? <View style={[styles.stacked, isWide && styles.fill]}>{footer}</View> : null}
      <View style={[styles.stacked, isWide && styles.buttons]}>
        <MarkedFieldsNote form={form} />
        <FormButtons {...{ form, submit, secondary }} />
      </View>
    </View>
  );
  return (
    <Screen {...screen} footer={buttons}>
      <LeaveGuard form={form} />
      {children}
    </Screen>
  );
}

/** A short form as the content of a `Sheet`. */
export function SheetForm<Values extends FieldValues>({
  children,
  ...buttons
}: FormButtonsProps<Values> & { children?: ReactNode }): ReactNode {
  const reportUnsaved = use(ReportUnsaved);
  const { isDirty } = useFormState({ control: buttons.form.control });
  useEffect(() => {
    reportUnsaved(isDirty);
    return () => reportUnsaved(false);
  }, [isDirty, reportUnsaved]);
  return (
    <>
      {children}
      <FormButtons {...buttons} />
    </>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.sm },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xl,
  },
  fill: { flex: 1 },
  buttons: { width: '35%' },
});
