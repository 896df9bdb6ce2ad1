import { useNavigation, useRoute } from '@react-navigation/native';
import { Anchor, Stack, Tabs } from '../components/index.js';
import { useWords } from '../i18n/useWords.js';
import { useOffered } from './offered.js';

/** The tabs that areas add to a record's screen. Each `Pane` gets `paneProps`; the route's `tab` names the open one. */
export default function OfferedTabs({ of, record, paneProps }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { params } = useRoute();
  const tabs = useOffered(of, record);
  const open = tabs.find(({ name }) => name === params.tab) ?? tabs[0];
  if (!open) return null;
  return (
    <Anchor wanted={Boolean(params.tab)}>
      <Stack gap="lg">
        <Tabs
          ground="page"
          options={tabs.map(({ name, title }) => ({ value: name, label: t(title, { context: record.transaction }) }))}
          value={open.name}
          onChange={(tab) => navigation.setParams({ tab })}
        />
        <open.Pane {...paneProps} />
      </Stack>
    </Anchor>
  );
}
