import {screen} from '@testing-library/react-native';
import {TOPICS} from '../../src/modules/reference/content';
import {libraryStrings} from '../../src/locales/library';
import {
  advanceTime,
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  toggleCheckbox,
  typeText,
} from '../support/renderApp';

const INDEXING_MS = 1000;

async function openLibrary() {
  await renderApp();
  await openTab('Library');
  await advanceTime(INDEXING_MS);
}

describe('Billing', () => {
  it('acceptance check 11: searching 92526 shows the code with its tips', async () => {
    await openLibrary();
    await pressButton('Billing');

    await typeText('Search codes', '92526');

    expect(
      screen.getByRole('button', {
        name: '92526, Swallowing or feeding treatment, Untimed',
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Documentation tips')).toBeOnTheScreen();
    expect(screen.getByText(/Record each texture trialed/)).toBeOnTheScreen();
    expect(screen.getByText(/^Reviewed Jan 11, 2027/)).toBeOnTheScreen();
    expect(screen.getByText(/^CPT copyright/)).toBeOnTheScreen();
  });

  it('opens a code with its modifiers', async () => {
    await openLibrary();
    await pressButton('Billing');
    await typeText('Search codes', '92526');

    await pressButton(/^92526/);

    expect(screen.getByRole('button', {name: /^GN, /})).toBeOnTheScreen();
  });

  it('explains the end of 92507 and lists its replacements', async () => {
    await openLibrary();
    await pressButton('Billing');

    await typeText('Search codes', '92507');

    expect(
      screen.getByText('92507 covers visits through Dec 31, 2026'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^92654/})).toBeOnTheScreen();
  });

  it('offers all categories when the filter hides the match', async () => {
    await openLibrary();
    await pressButton('Billing');
    await chooseOption('Voice');
    await typeText('Search codes', '92526');

    await pressButton('Search all categories');

    expect(screen.getByRole('button', {name: /^92526/})).toBeOnTheScreen();
  });
});

describe('Library', () => {
  it('carries a search for a code over to Billing', async () => {
    await openLibrary();

    await typeText('Search the library', '92526');
    await pressButton('1 billing code');

    expect(screen.getByRole('button', {name: /^92526/})).toBeOnTheScreen();
  });

  it('shows the remaining matches on request', async () => {
    await openLibrary();
    await typeText('Search the library', 'dialect');

    await pressButton(/^Show \d more topics$/);

    expect(
      screen.getByRole('button', {name: 'Speech sound norms'}),
    ).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openLibrary();

    await typeText('Search the library', 'xylophone');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('counts and clears checked items', async () => {
    await openLibrary();
    await pressButton('Bedside swallow checklist');

    await toggleCheckbox('Chart reviewed');
    expect(screen.getByText('1 of 15 checked')).toBeOnTheScreen();
    await pressButton('Clear');

    expect(screen.getByText('0 of 15 checked')).toBeOnTheScreen();
  });

  it.each(Object.entries(libraryStrings.categories))(
    'renders each %s topic without Markdown syntax',
    async (category, {title}) => {
      await openLibrary();
      await pressButton(title);

      for (const topic of TOPICS.filter(each => each.category === category)) {
        await pressButton(topic.title);
        expect(screen.getByText('Sources')).toBeOnTheScreen();
        expect(screen.queryByText(/\*\*|\||^#|^> |^- /)).toBeNull();
        await pressButton('Back');
      }
    },
  );
});
