import { createBriefPdf } from '../brief-pdf';

const createPdf = (text, venue = {}) =>
  createBriefPdf({ name: 'Corner Café', currency: 'AUD', ...venue }, text, '2027-01-08');

test('names the file after the venue and the date', () => {
  expect(createPdf('Hello').fileName).toBe('Corner-Café_card-fee-review_2027-01-08.pdf');
});

test('heads the letter with the venue and the date', () => {
  expect(createPdf('Hello').html).toContain('<h1>Corner Café</h1><time>8 Jan 2027</time>');
});

test('keeps paragraphs and line breaks', () => {
  expect(createPdf('Hello,\n\nRegards,\nThe owner').html).toContain(
    '<section><p>Hello,</p></section>\n<section><p>Regards,</p><p>The owner</p></section>',
  );
});

test('sets a bulleted line as a list item', () => {
  expect(createPdf('• Reply.').html).toContain('<p class="bullet">Reply.</p>');
});

test('escapes all user text', () => {
  const { html } = createPdf('<img src=a>\n• <img src=b>', { name: '<img src=c>' });

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=a&gt;');
});

test('uses Letter paper for a venue in US dollars', () => {
  expect(createPdf('Hello', { currency: 'USD' }).page).toMatchObject({ width: 612, height: 792 });
});
