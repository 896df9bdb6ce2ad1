import ChannelFormScreen from './channels/ChannelFormScreen.js';
import ChannelsScreen from './channels/ChannelsScreen.js';
import ComposeScreen from './ComposeScreen.js';
import { ContactMessages, WriteAction } from './ContactParts.js';
import { LogReplyAction } from './LogReplyAction.js';
import MessageScreen from './MessageScreen.js';
import MessagesScreen from './MessagesScreen.js';
import TemplateFormScreen from './templates/TemplateFormScreen.js';
import TemplatesScreen from './templates/TemplatesScreen.js';
import ToPostCard from './ToPostCard.js';
import ToPostScreen from './ToPostScreen.js';

const LOOK = { icon: 'chatbubbles-outline', tone: 'blue' };
const SETTING = { group: 'channels', managersOnly: true };
const channelAnd =
  (field) =>
  (data, { label }) =>
    [label('channel', data.channel), data[field]].filter(Boolean).join(' · ');

export default {
  screens: {
    Messages: MessagesScreen,
    Message: MessageScreen,
    Compose: ComposeScreen,
    ToPost: ToPostScreen,
    Templates: TemplatesScreen,
    TemplateForm: TemplateFormScreen,
    Channels: ChannelsScreen,
    ChannelForm: ChannelFormScreen,
  },
  records: [
    { resource: 'messages', screen: 'Message' },
    { resource: 'templates', screen: 'TemplateForm', form: 'TemplateForm' },
  ],
  moreTiles: [{ order: 40, title: 'messages.title', hint: 'messages.hint', ...LOOK, opens: ['Messages'] }],
  settingsRows: [
    {
      order: 3,
      ...SETTING,
      title: 'templates.title',
      hint: 'templates.hint',
      icon: 'documents-outline',
      tone: 'blue',
      opens: ['Templates'],
    },
    {
      order: 4,
      ...SETTING,
      title: 'channels.title',
      hint: 'channels.hint',
      icon: 'paper-plane-outline',
      tone: 'teal',
      opens: ['Channels'],
    },
  ],
  todaySections: [{ order: 35, Section: ToPostCard }],
  contactActions: [
    { order: 20, Action: WriteAction },
    { order: 50, Action: LogReplyAction },
  ],
  contactTabs: [{ order: 20, name: 'messages', title: 'messages.title', Pane: ContactMessages }],
  matchActions: [
    {
      order: 20,
      title: 'messages.writeToBuyer',
      ...LOOK,
      opens: ({ contactId, propertyId }) => ['Compose', { contactIds: [contactId], propertyId }],
    },
  ],
  historyKinds: [
    {
      kind: 'message.sent',
      icon: 'paper-plane-outline',
      tone: 'blue',
      title: 'messages.sent',
      detail: channelAnd('subject'),
    },
    {
      kind: 'reply.logged',
      icon: 'arrow-undo-outline',
      tone: 'green',
      title: 'replies.one',
      detail: channelAnd('text'),
    },
    { kind: 'contact.silent', icon: 'moon-outline', tone: 'orange', title: 'replies.silent' },
  ],
};
