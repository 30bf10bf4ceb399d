import { z } from 'zod';
import { MAX_INSTANCE } from '../../../constants/bacnetObjects.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { listPageProblems, listViewProblems } from './viewRules.js';

export const MAX_VIEW_BYTES = 1024 * 1024;
export const MAX_PAGE_COUNT = 100;
export const MAX_ELEMENTS_PER_PAGE = 500;

const MAX_PROBLEM_COUNT = 20;
const MAX_ID_LENGTH = 64;
export const MAX_TEXT_LENGTH = 255;
const MAX_COORDINATE = 100_000;

const POINT_REF_PATTERN = /^(analog|binary|multi-state)-(input|output|value):(0|[1-9]\d*)$/;
const TONES = ['outside', 'return', 'supply', 'heating', 'cooling'];
const SYMBOLS = [
    'panel',
    'divider',
    'duct',
    'pipe',
    'flow',
    'damper',
    'filter',
    'heating-coil',
    'cooling-coil',
    'fan',
    'pump',
    'valve',
    'boiler',
    'chiller',
];

/**
 * Like z.array(itemSchema), but checks the length first and stops at MAX_PROBLEM_COUNT issues,
 * so that the cost of refusing a file does not grow with its number of errors.
 */
function createBoundedArray(itemSchema, minLength, maxLength) {
    return z
        .array(z.unknown())
        .min(minLength)
        .max(maxLength)
        .transform((items, context) => {
            const parsedItems = [];
            for (const [index, item] of items.entries()) {
                const { data, error } = itemSchema.safeParse(item);
                parsedItems.push(data);
                error?.issues.forEach(({ message, path }) =>
                    context.addIssue({ code: 'custom', message, path: [index, ...path] }),
                );
                if (context.issues.length >= MAX_PROBLEM_COUNT) {
                    break;
                }
            }
            return parsedItems;
        });
}

function applyRules(listProblems) {
    return (value, context) => {
        listProblems(value).forEach((problem) => context.addIssue({ code: 'custom', ...problem }));
        return value;
    };
}

/** A page without `width` gets the extent of its elements, with its left margin on both sides. */
function addDefaultWidth(page) {
    if (page.width || page.elements.length === 0) {
        return { ...page, width: page.width ?? 1 };
    }
    const left = Math.min(...page.elements.map(({ x }) => x));
    const right = Math.max(...page.elements.map(({ x, w }) => x + w));
    return { ...page, width: right + left };
}

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const textSchema = z.string().max(MAX_TEXT_LENGTH);
const offsetSchema = z.number().min(0).max(MAX_COORDINATE);
const sizeSchema = z.number().positive().max(MAX_COORDINATE);
const pointRefSchema = z
    .string()
    .refine((ref) => Number(POINT_REF_PATTERN.exec(ref)?.[3]) <= MAX_INSTANCE, {
        error: 'Expected an analog, binary or multi-state object, such as "analog-value:3"',
    });

const elementSchema = z.object({
    id: idSchema,
    kind: z.enum(['label', 'value', 'button', 'link', 'image']),
    x: offsetSchema,
    y: offsetSchema,
    w: sizeSchema,
    h: sizeSchema,
    text: textSchema.nullable().default(null),
    pointRef: pointRefSchema.nullable().default(null),
    targetPageId: idSchema.nullable().default(null),
    pointName: textSchema.nullish(),
    style: z.enum(['hero', 'tile', 'row', 'compact', 'inline', 'pill', 'heading']).nullish(),
    align: z.enum(['left', 'center', 'right']).nullish(),
    min: z.number().nullish(),
    max: z.number().nullish(),
    isDifference: z.boolean().nullish(),
    value: z.number().nullish(),
    symbol: z.enum(SYMBOLS).nullish(),
    statusRef: pointRefSchema.nullish(),
    direction: z.enum(['left', 'right', 'up', 'down']).nullish(),
    tone: z.enum(TONES).nullish(),
    endTone: z.enum(TONES).nullish(),
});

const pageSchema = z
    .object({
        id: idSchema,
        title: textSchema.min(1),
        width: z.number().positive().nullish(),
        elements: createBoundedArray(elementSchema, 0, MAX_ELEMENTS_PER_PAGE),
    })
    .transform(addDefaultWidth)
    .transform(applyRules(listPageProblems));

/** The data model of a view. Unknown fields are dropped. docs/view-file.md describes each field. */
export const viewSchema = z
    .object({
        version: textSchema.default(''),
        pages: createBoundedArray(pageSchema, 1, MAX_PAGE_COUNT),
    })
    .transform(applyRules(listViewProblems));

function describeItem(noun, items, index) {
    const id = items[index]?.id;
    return idSchema.safeParse(id).success
        ? `${noun} ${JSON.stringify(id)}`
        : `${noun} number ${index + 1}`;
}

/** Describes a path into an unvalidated view, as in: page "zones", element "lobby", pointRef. */
export function describeLocation(json, path) {
    const [, pageIndex, , elementIndex] = path;
    const parts = [];
    if (pageIndex !== undefined) {
        parts.push(describeItem('page', json.pages, pageIndex));
    }
    if (elementIndex !== undefined) {
        parts.push(describeItem('element', json.pages[pageIndex].elements, elementIndex));
    }
    const fieldName = path[path.length - 1];
    if (typeof fieldName === 'string') {
        parts.push(fieldName);
    }
    return parts.join(', ') || 'view';
}

/** Creates the VIEW_FILE_INVALID error for `problems`, one sentence each. */
export function createViewError(problems, cause) {
    return new PlenumError(ErrorCode.VIEW_FILE_INVALID, `Invalid view: ${problems[0]}`, {
        details: { problems },
        cause,
    });
}

/**
 * Validates parsed JSON as a view.
 * @returns {{version: string, pages: {id, title, width, elements}[]}}
 * @throws {PlenumError} VIEW_FILE_INVALID; each of `details.problems` names its page and element.
 */
export function parseView(json) {
    const { data, error } = viewSchema.safeParse(json);
    if (error) {
        throw createViewError(
            error.issues
                .slice(0, MAX_PROBLEM_COUNT)
                .map(({ path, message }) => `${describeLocation(json, path)}: ${message}`),
        );
    }
    return data;
}
