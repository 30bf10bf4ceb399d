import { controllerFieldsSchema } from './controllerSchema.js';

const FIELDS = { name: 'AHU Panel', host: '10.0.0.20', port: 47808 };

test.each(['10.0.0.20', 'boiler-b1.local', 'AHU1', '3rd-floor.example.com'])(
    'accepts the host %s',
    (host) => {
        expect(controllerFieldsSchema.parse({ ...FIELDS, host }).host).toBe(host);
    },
);

test.each(['', '10.0.20', '10.0.0.256', '010.0.0.20', '0x0a000014', 'a b', '-a.local', 'a..b'])(
    'rejects the host "%s"',
    (host) => {
        expect(controllerFieldsSchema.safeParse({ ...FIELDS, host }).success).toBe(false);
    },
);

test.each([
    ['name', ' '],
    ['name', 'x'.repeat(41)],
    ['port', 0],
    ['port', 70_000],
    ['deviceInstance', 4_194_303],
])('names the field for %s = %j', (field, value) => {
    const { error } = controllerFieldsSchema.safeParse({ ...FIELDS, [field]: value });
    expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});
