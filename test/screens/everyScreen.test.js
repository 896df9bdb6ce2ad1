import { act, screen } from '@testing-library/react-native';
import { peopleOf } from '../../dev/backend/people.js';
import { Skeleton } from '../../src/components/States.js';
import { offered, SCREENS } from '../../src/navigation/areas.js';
import TabNavigator from '../../src/navigation/TabNavigator.js';
import { GRASLIN } from '../support/records.js';
import { adapterOf } from '../support/testPhone.js';
import { createTestDevice, signIn } from './support/openApp.js';
import { openSampleNetwork } from './support/sampleNetwork.js';

const network = openSampleNetwork();
afterAll(network.close);

/** What each screen that is about a record needs, from the sample network. */
async function paramsByScreen(manager) {
  const first = async (url) => ({ id: (await manager.list(url))[0].id });
  const [{ id: propertyId, photoKeys }] = await manager.list('/properties?q=graslin');
  const { id: contactId } = await first('/contacts?q=faure');
  const { groupings, feeds } = await manager.get('/sharing');
  const [property, ad] = [{ id: propertyId }, await first('/ads')];
  return {
    Property: property,
    PropertyDetails: property,
    PropertyDetailsForm: property,
    Photos: property,
    Gallery: { photoKeys },
    Offers: { propertyId },
    AdVersions: { propertyId },
    Contact: { id: contactId },
    MatchingMap: { contactId },
    SearchForm: { contactId },
    Appointment: await first('/appointments'),
    Deal: await first('/deals'),
    Enquiry: await first('/enquiries'),
    Mandate: await first('/mandates'),
    Message: await first('/messages'),
    Task: await first('/tasks'),
    Portal: await first('/portal-accounts'),
    PrivateAd: ad,
    ConvertAd: ad,
    Estimate: { query: { ...GRASLIN, type: 'flat', transaction: 'sale', surfaceM2: 60 } },
    CountedRecords: { figure: 'viewings', period: { from: '2020-01-01', to: '2099-12-31' }, agents: [] },
    ChannelForm: { channel: 'sms' },
    TemplateForm: await first('/templates'),
    SharedListing: await first('/shared-listings?direction=in'),
    ViewingRequest: await first('/viewing-requests'),
    ViewingRequestForm: { propertyId: (await first('/shared-listings?direction=in')).id },
    Grouping: { id: groupings[0].id },
    OutsideGrouping: { id: feeds[0].id },
    Import: await first('/imports'),
    ImportRows: { ...(await first('/imports')), outcome: 'rejected' },
    MergeContact: { id: contactId },
    EraseContact: { id: contactId, name: 'Juliette Faure' },
  };
}

/** A phone crashes on these, where a browser shows them. */
const bareTextsOf = (node) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap((child) => (typeof child === 'string' ? [child] : bareTextsOf(child)));

async function untilLoaded() {
  do await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
  while (!network.isQuiet() || screen.UNSAFE_queryAllByType(Skeleton).length > 0);
}

test('every screen and tab renders on the sample network, with all its text inside a Text', async () => {
  const manager = await peopleOf(network).signIn('claire@erdre.example');
  const params = await paramsByScreen(manager);
  const device = createTestDevice(adapterOf(network.transport));
  await signIn(device, manager);
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;

  const tabsOf = (name, key) => offered(key).map((tab) => ({ name, params: { ...params[name], tab: tab.name } }));
  const [{ id: rentalId, mandate }] = await manager.list('/properties?transaction=rent');
  const ofLetting = [
    { name: 'Mandate', params: { id: mandate.id } },
    { name: 'MandateForm', params: { defaults: { propertyId: rentalId } } },
    { name: 'Property', params: { id: rentalId, tab: 'report' } },
  ];
  const routes = [
    ...ofLetting,
    ...offered('tabs').map(({ name }) => ({ name: 'Tabs', params: { screen: name } })),
    ...Object.keys(SCREENS).map((name) => ({ name, params: params[name] ?? {} })),
    ...tabsOf('Property', 'propertyTabs'),
    ...tabsOf('Contact', 'contactTabs'),
    // An account's screens differ by how it is delivered: a file, a feed or an API.
    ...(await manager.list('/portal-accounts')).flatMap(({ id }) =>
      ['Portal', 'PortalForm'].map((name) => ({ name, params: { id } })),
    ),
  ];
  for (const route of routes) {
    act(() => navigation.reset({ routes: [route] }));
    await untilLoaded();
    const outcome = {
      bare: [screen.toJSON()].flat().flatMap(bareTextsOf),
      crashes: device.crashes.report.mock.calls,
      failures: screen.queryAllByText('This could not be loaded').length,
    };
    expect({ route, ...outcome }).toEqual({ route, bare: [], crashes: [], failures: 0 });
    if (ofLetting.includes(route))
      expect(screen.queryAllByText(/buyer|seller/i).map(({ props }) => props.children)).toEqual([]);
    if (SCREENS[route.name]) expect(screen.UNSAFE_queryAllByType(SCREENS[route.name])).toHaveLength(1);
  }
});
