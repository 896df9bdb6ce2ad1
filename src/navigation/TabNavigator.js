import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Press, Text } from '../components/index.js';
import { withOverlays } from '../components/Overlay.js';
import { color, shadow, size, space } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { useOffered, useOfferedParts } from './offered.js';

const Tab = createBottomTabNavigator();
const OPTIONS = { headerShown: false };

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: color.card, boxShadow: shadow.upward },
  tab: { flex: 1, height: size.tabBar, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});

function TabBar({ tabs, state, navigation, insets }) {
  const { t } = useWords();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, title }, index) => {
        const selected = index === state.index;
        return (
          <Press
            key={name}
            role="tab"
            label={t(title)}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={22} ink={selected ? 'blue' : 'muted'} />
            <Text as="tag" ink={selected ? 'blue' : 'muted'} lines={1} maxFontSizeMultiplier={1.1}>
              {t(title)}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

export default function TabNavigator() {
  const tabs = useOffered('tabs');
  const workers = useOfferedParts('backgroundWork');
  return (
    <>
      {workers}
      <Tab.Navigator
        screenOptions={OPTIONS}
        screenLayout={withOverlays}
        tabBar={(props) => <TabBar tabs={tabs} {...props} />}
      >
        {tabs.map(({ name, Screen }) => (
          <Tab.Screen key={name} name={name} component={Screen} />
        ))}
      </Tab.Navigator>
    </>
  );
}
