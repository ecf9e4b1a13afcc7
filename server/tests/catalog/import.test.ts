import { beforeEach, describe, expect, it } from 'vitest';
import { createSampleCatalog } from '../../../dev/sample-venue/createSampleCatalog';
import { createTestCatalog, importTestCatalog } from '../support/catalog.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser, createVenueClient } from '../support/users.js';

const server = setUpTestServer();
let venue;
let user;

beforeEach(async () => {
  venue = await createVenueClient(server);
  user = await createUser(server);
  await importTestCatalog(server);
});

function importChangedCatalog(changeCatalog) {
  const catalog = createTestCatalog();
  changeCatalog(catalog);
  return venue.put('/venue/catalog', catalog);
}

async function listItems(path) {
  return (await user.get(path)).body.items;
}

function findNode(catalog, nodeId) {
  return catalog.map.nodes.find((node) => node.id === nodeId);
}

describe('catalog import', () => {
  it('imports the sample venue', async () => {
    const response = await venue.put('/venue/catalog', createSampleCatalog('2027-06-07'));

    expect(response.body).toMatchObject({ activityCount: 24, eventCount: 300, createdSessionCount: 180 });
  });

  it('serves ticket types in file order with lira prices', async () => {
    const ticketTypes = await listItems('/ticket-types');

    expect(ticketTypes.map(({ id, priceTRY }) => [id, priceTRY])).toEqual([
      ['child', 850],
      ['toddler', 450],
      ['adult', 400],
    ]);
  });

  it("gives an activity its node's floor and its zone's name", async () => {
    const activities = await listItems('/activities');

    expect(activities.find(({ id }) => id === 'space-centre')).toMatchObject({
      floor: 2,
      zoneName: { tr: 'Bilim ve Finans' },
    });
  });

  it('sorts start times and drops repeated ones', async () => {
    await importChangedCatalog((catalog) => (catalog.activities[0].startTimes = ['11:00', '10:00', '11:00']));

    expect((await listItems('/activities'))[0].startTimes).toEqual(['10:00', '11:00']);
  });

  it('serves the map with the floor of each amenity', async () => {
    const { body } = await user.get('/map');

    expect(body.amenities.find(({ id }) => id === 'stage-2').floor).toBe(2);
  });

  it('serves the venue details without a token', async () => {
    const { body } = await server.anonymous.get('/venue-details');

    expect(body).toMatchObject({ entryGrantAmount: 50, contact: { email: 'merhaba@minikent.example' } });
  });

  it('withdraws an omitted activity', async () => {
    await importChangedCatalog((catalog) => catalog.activities.shift());

    expect((await listItems('/activities')).map(({ id }) => id)).not.toContain('fire-station');
  });

  it('restores a withdrawn activity when it is listed again', async () => {
    await importChangedCatalog((catalog) => catalog.activities.shift());
    await importTestCatalog(server);

    expect((await listItems('/activities'))[0].id).toBe('fire-station');
  });

  it('withdraws an omitted upcoming event', async () => {
    await importTestCatalog(server, { events: [] });

    expect((await user.get('/events/city-parade-2027-06-12')).status).toBe(404);
  });

  it('keeps an omitted past event', async () => {
    server.clock.set('2027-06-13T06:00:00Z');
    await importTestCatalog(server, { events: [] });

    expect(await listItems('/events?date=2027-06-12')).toHaveLength(5);
  });

  it('applies concurrent imports one after the other', async () => {
    const catalog = createSampleCatalog('2027-06-07');

    await Promise.all([1, 2, 3].map(() => venue.put('/venue/catalog', catalog)));

    expect(await listItems('/sessions?date=2027-06-12')).toHaveLength(3);
  });

  it('refuses a disconnected map', async () => {
    const response = await importChangedCatalog((catalog) => {
      findNode(catalog, 'entrance').edges = [];
      findNode(catalog, 'f1-500-1180').edges = ['f1-366-1180', 'f1-634-1180', 'f1-500-890'];
    });

    expect(response.body.details.fields.map(({ message }) => message)).toEqual([
      'The map is disconnected: no path from id=door-fire-station to id=entrance',
    ]);
  });

  it.each([
    ['a misspelt optional key', 'ticketTypes.0', (catalog) => (catalog.ticketTypes[0].maxage = 9)],
    ['a misspelt language', 'activities.0.name', (catalog) => (catalog.activities[0].name.eng = 'Fire')],
    ['a missing list', 'events', (catalog) => delete catalog.events],
    ['a duplicate id', 'activities.1.id', (catalog) => (catalog.activities[1].id = 'fire-station')],
    ['an unknown zone', 'activities.0.zoneId', (catalog) => (catalog.activities[0].zoneId = 'moon')],
    ['an unknown node', 'activities.0.nodeId', (catalog) => (catalog.activities[0].nodeId = 'moon')],
    ['a pin outside its floor', 'activities.0.pinX', (catalog) => (catalog.activities[0].pinX = 1001)],
    ['a reversed age range', 'activities.0.maxAge', (catalog) => (catalog.activities[0].maxAge = 3)],
    ['an unknown event location', 'events.0.locationId', (catalog) => (catalog.events[0].locationId = 'moon')],
    ['a reversed promotion', 'promotions.0.endDate', (catalog) => (catalog.promotions[0].endDate = '2027-01-01')],
    ['a one-way edge', 'map.nodes.0.edges', (catalog) => catalog.map.nodes[0].edges.push('entrance')],
    ['an edge between floors without a link', 'map.nodes.24.edges', (catalog) => catalog.map.floorLinks.shift()],
    ['no child ticket', 'ticketTypes', (catalog) => catalog.ticketTypes.shift()],
  ])('refuses %s and names the field', async (_name, expectedPath, changeCatalog) => {
    const response = await importChangedCatalog(changeCatalog);

    expect(response.body.details.fields[0].path).toBe(expectedPath);
  });
});
