import { INDIVISIBLE_WORDS, STANDALONE_WORDS, VOCABULARY } from './vocabulary.js';

const WORD_PATTERN = /[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+|%|[\u00c0-\uffff]+/g;
const DEGREE_PATTERN = /°[CF]|\([CF]\)/g;
const MAX_TEXT_LENGTH = 200;
const MAX_PHRASE_WORDS = 3;
const MIN_COMPOUND_LENGTH = 4;
const MAX_COMPOUND_LENGTH = 24;
const MIN_PART_LENGTH = 2;
const MIN_TRUNCATION_LENGTH = 5;

const indivisibleWords = new Set(INDIVISIBLE_WORDS.split(' '));
const standaloneWords = new Set(STANDALONE_WORDS.split(' '));
const meaningsBySpelling = new Map();
const meaningsByTruncation = new Map();
const phraseStarts = new Set();

for (const [meaning, spellings] of Object.entries(VOCABULARY)) {
    for (const spelling of spellings.split(/\s+/)) {
        const words = spelling.split('-');
        if (words.length > 1) {
            phraseStarts.add(words[0]);
            words.forEach((word) => indivisibleWords.add(word));
        } else {
            for (let length = MIN_TRUNCATION_LENGTH; length < spelling.length; length += 1) {
                meaningsByTruncation.set(spelling.slice(0, length), [meaning.split(' ')]);
            }
        }
        for (const form of new Set([spelling, words.join('')])) {
            const meanings = meaningsBySpelling.get(form) ?? [];
            meaningsBySpelling.set(form, [...meanings, meaning.split(' ')]);
        }
    }
}

indivisibleWords.forEach((word) => meaningsByTruncation.delete(word));

/** Splits `word` into the fewest known spellings, or returns null. Only a final "t" stands alone. */
function findParts(word) {
    const partsByEnd = [[]];
    for (let end = MIN_PART_LENGTH; end <= word.length; end += 1) {
        for (let start = 0; start < end; start += 1) {
            const head = partsByEnd[start];
            if (!head || head.length + 1 >= partsByEnd[end]?.length) {
                continue;
            }
            const part = word.slice(start, end);
            const isLongEnough =
                part.length >= MIN_PART_LENGTH || (part === 't' && end === word.length);
            if (isLongEnough && meaningsBySpelling.has(part) && !standaloneWords.has(part)) {
                partsByEnd[end] = [...head, part];
            }
        }
    }
    return partsByEnd[word.length] ?? null;
}

function splitCompound(word, partsByWord) {
    if (
        word.length < MIN_COMPOUND_LENGTH ||
        word.length > MAX_COMPOUND_LENGTH ||
        meaningsBySpelling.has(word) ||
        indivisibleWords.has(word)
    ) {
        return [word];
    }
    if (!partsByWord.has(word)) {
        partsByWord.set(word, findParts(word) ?? [word]);
    }
    return partsByWord.get(word);
}

function splitWords(text, partsByWord) {
    const words = [];
    const source = text
        .slice(0, MAX_TEXT_LENGTH)
        .replace(DEGREE_PATTERN, (symbol) => ' '.repeat(symbol.length));
    for (const match of source.matchAll(WORD_PATTERN)) {
        const word = match[0].toLowerCase();
        let start = match.index;
        if (word[0] >= '0' && word[0] <= '9') {
            const end = start + word.length;
            words.push({ text: String(Number(word)), start, end, isNumber: true });
            continue;
        }
        for (const part of splitCompound(word, partsByWord)) {
            words.push({ text: part, start, end: start + part.length, isNumber: false });
            start += part.length;
        }
    }
    return words;
}

/** Returns the longest phrase, or else the single word, that starts at `words[index]`. */
function readPhrase(words, index) {
    const longestCount = phraseStarts.has(words[index].text) ? MAX_PHRASE_WORDS : 1;
    for (let count = Math.min(longestCount, words.length - index); count > 1; count -= 1) {
        const phrase = words.slice(index, index + count);
        const text = phrase.map((word) => word.text).join('-');
        if (meaningsBySpelling.has(text)) {
            return { text, wordCount: count, isNumber: false };
        }
    }
    return { text: words[index].text, wordCount: 1, isNumber: words[index].isNumber };
}

/** True if `token` can have the meaning `tag` by itself. */
export function hasMeaning(token, tag) {
    return token?.meanings?.some((tags) => tags.length === 1 && tags[0] === tag) ?? false;
}

/** True if a word can mean `tag`. A letter counts only as in "B1 Status": "B" is also a circuit. */
export function spellsTag(tokens, tag) {
    return tokens.some(
        ({ text, start, meanings }, index) =>
            (text.length > 1 || (start === 0 && tokens[index + 1]?.isNumber)) &&
            meanings?.some((tags) => tags.includes(tag)),
    );
}

/**
 * Splits a name into tokens at separators, changes of letter case, digits and known abbreviations.
 * `partsByWord` caches the split of run-together words between calls.
 * Returns [{ text, start, end, isNumber, meanings: string[][] | null }]; null is an unknown word.
 */
export function tokenizeName(name, partsByWord = new Map()) {
    const words = splitWords(name, partsByWord);
    const tokens = [];
    for (let index = 0; index < words.length;) {
        const { text, wordCount, isNumber } = readPhrase(words, index);
        const token = {
            text,
            start: words[index].start,
            end: words[index + wordCount - 1].end,
            isNumber,
            meanings: meaningsBySpelling.get(text) ?? meaningsByTruncation.get(text) ?? null,
        };
        index += wordCount;
        const isNumberSign = hasMeaning(token, 'numberSign') && words[index]?.isNumber;
        if (hasMeaning(token, 'channel')) {
            index += words[index]?.isNumber ? 1 : 0;
        } else if (!hasMeaning(token, 'filler') && !isNumberSign) {
            tokens.push(token);
        }
    }
    return tokens;
}
