import { translate } from '@stewardry/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useOrg } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { Avatar } from '../brand/Avatar';
import { Touchable } from '../controls/Touchable';
import { AppText, dotted } from '../text/AppText';
import { Icon } from '../text/Icon';

/** The active institution and the user's role. It opens the picker. */
export function InstitutionSwitch({ remark }: { remark?: string }): ReactNode {
  const { t } = useTranslation();
  const { name, role } = useOrg();
  const language = useLanguage();
  return (
    <Touchable
      aria-label={t('nav.switchInstitution', { name })}
      onPress={() => router.push('/institutions')}
      style={styles.switch}
    >
      <Avatar name={name} size={size.target} />
      <View style={styles.words}>
        <View style={styles.name}>
          <AppText variant="button" numberOfLines={1} style={styles.words}>
            {name}
          </AppText>
          <Icon name="chevron-down" size={size.smallIcon} />
        </View>
        <AppText variant="caption" ink="quiet" numberOfLines={1}>
          {dotted(translate(language, `common.role.${role}`), remark)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    borderRadius: radius.input,
  },
  words: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
