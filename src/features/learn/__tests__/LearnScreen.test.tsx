import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { GLOSSARY_TERMS_BY_ID } from '../../../content/glossary';
import {
  HISTORY_CHAPTERS,
  HISTORY_CHAPTERS_BY_ID,
} from '../../../content/history';

beforeEach(async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Learn' }));
  await screen.findByText('Glossary');
});

function searchFor(query: string): void {
  fireEvent.changeText(
    screen.getByPlaceholderText(/^Search \d+ terms$/),
    query,
  );
}

function chooseOption(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('glossary', () => {
  it('opens the definition and example of a tile', async () => {
    fireEvent.press(screen.getByText('Aerial root'));
    const { example } = GLOSSARY_TERMS_BY_ID['aerial-root'];
    expect(await screen.findByText(example.en)).toBeOnTheScreen();
  });

  it('mounts only the first rows', () => {
    expect(screen.queryByText('Wilting')).not.toBeOnTheScreen();
  });

  it('shows only the terms of the chosen category', () => {
    chooseOption('Culture');
    expect(screen.getByText('Four Gentlemen')).toBeOnTheScreen();
    expect(screen.queryByText('Aerial root')).not.toBeOnTheScreen();
  });

  it('returns to the terms from the no-results state', () => {
    searchFor('bicycle');
    fireEvent.press(screen.getByText('Browse the glossary'));
    expect(screen.getByText('Aerial root')).toBeOnTheScreen();
  });

  it('offers the matches that the category hides', () => {
    chooseOption('Light');
    searchFor('fertlizer');
    fireEvent.press(screen.getByText('Search all topics'));
    expect(screen.getByText('Fertiliser')).toBeOnTheScreen();
  });

  it('keeps the query while the history is shown', () => {
    searchFor('perlite');
    chooseOption('History');
    chooseOption('Glossary');
    expect(screen.getByDisplayValue('perlite')).toBeOnTheScreen();
  });
});

describe('history', () => {
  const { origins, song, modern } = HISTORY_CHAPTERS_BY_ID;

  beforeEach(() => chooseOption('History'));

  it('lists the eras in chronological order', () => {
    const headings = screen
      .getAllByRole('heading')
      .map(heading => heading.props.children);
    expect(headings.slice(-HISTORY_CHAPTERS.length)).toEqual(
      HISTORY_CHAPTERS.map(chapter => chapter.era.en),
    );
  });

  it('shows the quote of a chapter with its translation', async () => {
    fireEvent.press(screen.getByText(song.title.en));
    expect(await screen.findByText(/出淤泥而不染/)).toBeOnTheScreen();
    expect(
      screen.getByText(/^It rises from the mud unstained/),
    ).toBeOnTheScreen();
  });

  it('opens the next chapter', async () => {
    fireEvent.press(screen.getByText(song.title.en));
    fireEvent.press(await screen.findByText('Next · Yuan'));
    expect(await screen.findByText(/^Chapter 6 of 9/)).toBeOnTheScreen();
  });

  it('has no previous link in the first chapter', async () => {
    fireEvent.press(screen.getByText(origins.title.en));
    await screen.findByText(/^Chapter 1 of 9/);
    expect(screen.queryByText(/^Previous/)).not.toBeOnTheScreen();
  });

  it('has no next link in the last chapter', async () => {
    fireEvent.press(screen.getByText(modern.title.en));
    await screen.findByText(/^Chapter 9 of 9/);
    expect(screen.queryByText(/^Next/)).not.toBeOnTheScreen();
  });
});
