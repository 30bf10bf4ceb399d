import { isUnknown, parseTokens } from './parseName.js';
import { tokenizeName } from './tokenizeName.js';

const PROGRAM_PATTERN = /_(\d+)$/;
const MIN_PROGRAM_SHARE = 0.9;
/** More than the nine object types, so that "AI_1", "AO_1" and so on do not make a program. */
const MIN_MEAN_PROGRAM_SIZE = 10;
const MIN_DECORATED_NAME_COUNT = 10;

/**
 * Automated Logic ends every name with the number of its control program, which runs one unit.
 * Returns each text's number, or null if the controller does not follow that convention.
 */
function findProgramNumbers(texts) {
    const numbers = texts.map((text) => PROGRAM_PATTERN.exec(text)?.[1]);
    const foundNumbers = numbers.filter(Boolean);
    const isConvention =
        foundNumbers.length >= texts.length * MIN_PROGRAM_SHARE &&
        foundNumbers.length >= new Set(foundNumbers).size * MIN_MEAN_PROGRAM_SIZE;
    return isConvention ? numbers : null;
}

/** An unknown word that ends most of a controller's names says nothing about any of them. */
function dropDecoration(tokenLists) {
    const lastWords = tokenLists.map((tokens) => tokens.findLast((token) => !token.isNumber));
    const countByWord = new Map();
    for (const { text } of lastWords.filter((token) => token && isUnknown(token))) {
        countByWord.set(text, (countByWord.get(text) ?? 0) + 1);
    }
    const minCount = Math.max(MIN_DECORATED_NAME_COUNT, (tokenLists.length + 1) / 2);
    return tokenLists.map((tokens, index) =>
        countByWord.get(lastWords[index]?.text) >= minCount
            ? tokens.filter((token) => token !== lastWords[index])
            : tokens,
    );
}

/**
 * Parses all the names of a controller, without the endings that they share (see parseName.js).
 * A name also has a `programNumber` if the controller has several programs.
 */
export function parseNames(texts, partsByWord) {
    const numbers = findProgramNumbers(texts);
    const hasSeveralPrograms = new Set(numbers?.filter(Boolean)).size > 1;
    const stems = numbers ? texts.map((text) => text.replace(PROGRAM_PATTERN, '')) : texts;
    return dropDecoration(stems.map((stem) => tokenizeName(stem, partsByWord))).map(
        (tokens, index) => ({
            ...parseTokens(stems[index], tokens),
            programNumber: hasSeveralPrograms ? numbers[index] : undefined,
        }),
    );
}
