import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingVertical: space.xs } });

/** Chooses a screen's kind of period, such as `week` or `month`, under its header. */
export default function UnitSwitch({ units, value, onChange }) {
  const { t } = useWords();
  return (
    <View style={styles.inset}>
      <Segmented
        label={t('periods.label')}
        options={units.map((unit) => ({ value: unit, label: t(`periods.${unit}`) }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
