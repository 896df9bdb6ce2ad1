import { useNavigation } from '@react-navigation/native';
import { FigureTile } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

/** One of `todayFigures`. Its `count` may be a hook, to take queued changes into account. */
export default function Figure({ figure: { title, icon, tone, count: useCount, opens }, today }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const count = useCount(today);
  return (
    <FigureTile
      icon={icon}
      tone={tone}
      figure={count > 99 ? '99+' : count}
      label={t(title, { count })}
      onPress={() => navigation.navigate(...opens)}
    />
  );
}
