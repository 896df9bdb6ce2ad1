import { LANGUAGES } from '@linteau/core/language.js';
import {
  Avatar,
  Body,
  Button,
  Card,
  ListRow,
  Pill,
  Row,
  RowGroup,
  Screen,
  Segmented,
  Stack,
  Text,
  useAction,
} from '../../components/index.js';
import { chooseLanguage } from '../../i18n/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useOffered } from '../../navigation/offered.js';
import { useMe } from '../../queries/session.js';
import { useSignOut } from './useSignOut.js';

const GROUPS = ['account', 'phone', 'agency', 'channels', 'data'];

export default function SettingsScreen({ navigation }) {
  const { t, label, options, field, language } = useWords();
  const device = useDevice();
  const { user, member, agency } = useMe();
  const rows = useOffered('settingsRows');
  const [signOut, signingOut] = useSignOut();
  const [switchLanguage] = useAction((chosen) => chooseLanguage(device, chosen));

  return (
    <Screen title={t('settings.title')} subtitle={agency.name}>
      <Body>
        <Card>
          <Row gap="md">
            <Avatar name={member.displayName} size={52} />
            <Stack gap="hair" align="flex-start" grow>
              <Text as="section">{member.displayName}</Text>
              <Text as="detail" lines={1}>
                {user.email}
              </Text>
              <Pill tone="gold" text={label('role', member.role)} />
            </Stack>
          </Row>
          <Segmented
            label={field('language')}
            options={options('language', LANGUAGES)}
            value={language}
            onChange={switchLanguage}
          />
        </Card>
        {GROUPS.filter((name) => rows.some(({ group }) => group === name)).map((name) => (
          <Stack key={name} gap="sm">
            <Text as="eyebrow">{t(`settings.groups.${name}`)}</Text>
            <RowGroup>
              {rows
                .filter(({ group }) => group === name)
                .map(({ title, hint, icon, tone, opens }) => (
                  <ListRow
                    key={title}
                    icon={icon}
                    tone={tone}
                    title={t(title)}
                    detail={t(hint)}
                    onPress={() => navigation.navigate(...opens)}
                  />
                ))}
            </RowGroup>
          </Stack>
        ))}
        <Button
          kind="outline"
          tone="red"
          icon="log-out-outline"
          title={t('settings.signOut')}
          busy={signingOut}
          onPress={signOut}
        />
        <Text as="caption" align="center">
          {t('settings.credits')}
        </Text>
      </Body>
    </Screen>
  );
}
