import { normalizeSearchText } from '@chalkline/domain/searchText';
import { Text } from './Text.jsx';

/** Shows `text` with each word marked that holds one of `searchWords`. */
export function HighlightedText({ text, searchWords, variant, ...textProps }) {
  function renderWord(word, wordIndex) {
    const foldedWord = normalizeSearchText(word);
    if (!searchWords.some((searchWord) => foldedWord.includes(searchWord))) return word;
    return (
      <Text key={wordIndex} variant={variant} weight="bold" color="accentText">
        {word}
      </Text>
    );
  }

  return (
    <Text variant={variant} {...textProps}>
      {searchWords.length > 0 ? text.split(/(\s+)/).map(renderWord) : text}
    </Text>
  );
}
