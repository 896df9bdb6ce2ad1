import { useState } from 'react';
import { LANGUAGES } from '@linteau/core/language.js';
import { isAutomatic } from '@linteau/core/messaging/builtInTemplates.js';
import {
  AddButton,
  Body,
  EmptyState,
  ListRow,
  Loaded,
  Notice,
  RowGroup,
  Screen,
  Section,
  SyncPill,
} from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useTemplates } from '../../../queries/messages.js';
import { useMe } from '../../../queries/session.js';
import { CHANNEL_LOOKS } from '../looks.js';

export default function TemplatesScreen({ navigation }) {
  const { t, label, options } = useWords();
  const { agency } = useMe();
  const [language, setLanguage] = useState(agency.language);
  const query = useTemplates(language);
  const add = () => navigation.navigate('TemplateForm', { language });

  const group = (title, templates) => (
    <Section title={title}>
      <RowGroup>
        {templates.length === 0 ? (
          <EmptyState
            compact
            icon="documents-outline"
            title={t('templates.empty')}
            action={{ title: t('templates.new'), onPress: add }}
          />
        ) : null}
        {templates.map((template) => (
          <ListRow
            key={template.id}
            {...CHANNEL_LOOKS[template.channel]}
            title={template.name}
            detail={label('channel', template.channel)}
            onPress={() => navigation.navigate('TemplateForm', { id: template.id })}
          >
            <SyncPill record={template} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );

  return (
    <Screen
      title={t('templates.title')}
      actions={<AddButton label={t('templates.new')} onPress={add} />}
      tabs={{
        options: options('language', [...new Set([agency.language, ...LANGUAGES])]),
        value: language,
        onChange: setLanguage,
      }}
    >
      <Body onRefresh={query.refetch}>
        {language === agency.language ? null : <Notice text={t('templates.otherLanguage')} />}
        <Loaded query={query} rows={5}>
          {(templates) => (
            <>
              {group(
                t('templates.byHand'),
                templates.filter((template) => !isAutomatic(template)),
              )}
              {group(t('templates.automatic'), templates.filter(isAutomatic))}
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
