import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createEmailAddress, createWrongCode, readLatestCode, signUpUser } from '../support/accounts.js';
import { importTestCatalog } from '../support/catalog.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const submitForm = (fields) => supertest(server.url).post('/delete-account?language=en').type('form').send(fields);

async function requestCodeOnPage(email) {
  await submitForm({ step: 'email', email });
  return { email, code: readLatestCode(server, email) };
}

describe('legal texts', () => {
  it.each([
    ['terms', 'tr'],
    ['terms', 'en'],
    ['privacy', 'tr'],
    ['privacy', 'en'],
  ])('shows the same %s text in %s to the app and on the web', async (id, language) => {
    const { sections } = (await server.anonymous.get(`/legal-documents/${id}?language=${language}`)).body;

    const { text } = await server.anonymous.get(`/${id}?language=${language}`);

    expect(sections.length).toBeGreaterThan(0);
    expect(sections.flatMap(({ paragraphs }) => paragraphs).filter((paragraph) => !text.includes(paragraph))).toEqual(
      [],
    );
  });

  it.each([
    ['tr-TR,tr;q=0.9,en;q=0.8', 'Kullanım koşulları'],
    ['de-DE', 'Terms of use'],
  ])('follows Accept-Language %s', async (acceptLanguage, expectedTitle) => {
    const { text } = await server.anonymous.get('/terms', { 'Accept-Language': acceptLanguage });

    expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  });

  it("names the venue's operator from the catalog, as text", async () => {
    const contact = {
      companyName: 'Oyun & <Eğlence>',
      address: 'İstanbul',
      phone: '+90 212 555 00 00',
      email: 'info@example.com',
    };
    const { venue } = await importTestCatalog(server);
    await importTestCatalog(server, { venue: { ...venue, contact } });

    expect((await server.anonymous.get('/privacy')).text).toContain('Oyun &amp; &lt;Eğlence&gt;');
  });
});

describe('the deletion page', () => {
  it('deletes the account after the confirmation', async () => {
    const user = await signUpUser(server);

    const response = await submitForm({ step: 'confirmation', ...(await requestCodeOnPage(user.email)) });

    expect(response.text).toContain('Your account was deleted');
    expect((await user.get('/me')).status).toBe(401);
  });

  it('deletes nothing before the confirmation', async () => {
    const user = await signUpUser(server);

    await submitForm({ step: 'code', ...(await requestCodeOnPage(user.email)) });

    expect((await user.get('/me')).status).toBe(200);
  });

  it('deletes nothing with a wrong code', async () => {
    const user = await signUpUser(server);
    const { email, code } = await requestCodeOnPage(user.email);

    const response = await submitForm({ step: 'confirmation', email, code: createWrongCode(code) });

    expect(response.text).toContain('That code isn’t right');
    expect((await user.get('/me')).status).toBe(200);
  });

  it('shows the same page for addresses with and without an account', async () => {
    const pages = [];
    for (const email of [(await signUpUser(server)).email, createEmailAddress()]) {
      pages.push((await submitForm({ step: 'email', email })).text.replaceAll(email, ''));
    }

    expect(pages[0]).toBe(pages[1]);
  });

  it("tells the code's holder that the address has no account", async () => {
    const response = await submitForm({ step: 'code', ...(await requestCodeOnPage(createEmailAddress())) });

    expect(response.text).toContain('This email has no Minikent account');
  });

  it('asks for the code again when the email step is submitted twice', async () => {
    const { email } = await requestCodeOnPage(createEmailAddress());

    expect((await submitForm({ step: 'email', email })).text).toContain('Check your email');
  });

  it("shows a child's name as text", async () => {
    const user = await signUpUser(server);
    await user.post('/members', { name: '<b>Defne</b>', birthDate: '2019-05-14' });

    const response = await submitForm({ step: 'code', ...(await requestCodeOnPage(user.email)) });

    expect(response.text).toContain('&lt;b&gt;Defne&lt;/b&gt;');
  });

  it('keeps a mistyped email in the field, as text', async () => {
    const response = await submitForm({ step: 'email', email: '"><b>elif' });

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;elif"');
  });
});
